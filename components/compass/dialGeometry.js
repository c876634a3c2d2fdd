import { toRadians } from '../../utils/angles';

/** The dial is drawn in a square of this half-width, with the origin at its centre. */
export const DIAL_EXTENT = 170;

export const getDialPoint = (bearing, radius) => ({
  x: radius * Math.sin(toRadians(bearing)),
  y: -radius * Math.cos(toRadians(bearing)),
});

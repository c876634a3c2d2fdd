import { modulo } from './numbers';

export const TURN = 2 * Math.PI;

export const toRadians = (degrees) => (degrees * Math.PI) / 180;
export const toDegrees = (radians) => (radians * 180) / Math.PI;

export const normalizeBearing = (degrees) => modulo(degrees, 360);

/** The shorter way round from one bearing to another: positive is clockwise. */
export const shortestTurn = (from, to) => modulo(to - from + 180, 360) - 180;

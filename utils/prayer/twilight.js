import { HORIZON_ANGLE } from '../../constants/schools';
import { toRadians } from '../angles';
import { crossingTime, RISING, SETTING } from '../astronomy/sunPosition';
import { sunTrack } from '../astronomy/sunTrack';

/** Every school's twilight exists all year at this latitude. */
const REFERENCE_LATITUDE = 45;

/** An angle below the horizon, with the sine that the solver needs worked out once. */
export const depression = (degrees) => ({ degrees, sine: -Math.sin(toRadians(degrees)) });

export const HORIZON = depression(HORIZON_ANGLE);

function nightAfter(track, dayShift) {
  const sunset = crossingTime(track, HORIZON.sine, SETTING, dayShift);
  const sunrise = crossingTime(track, HORIZON.sine, RISING, dayShift + 1);
  return sunset === null || sunrise === null ? null : { sunset, sunrise, length: sunrise - sunset };
}

/**
 * The high-latitude stand-in for a twilight: the angle's share of the night, counted from sunset
 * or back from sunrise. Null when there is no night to share.
 */
export function twilightByShare({ track, lat, lon, highLatMethod }, angle, side, dayShift) {
  const evening = side === RISING ? dayShift - 1 : dayShift;
  const edge = side === RISING ? 'sunrise' : 'sunset';
  const night = nightAfter(track, evening);
  if (!night) return null;
  if (highLatMethod === 'angle') return night[edge] + side * (angle.degrees / 60) * night.length;

  const reference = sunTrack(Math.sign(lat) * REFERENCE_LATITUDE, lon, track.time.value);
  const referenceNight = nightAfter(reference, evening);
  const twilight = crossingTime(reference, angle.sine, side, dayShift) - referenceNight[edge];
  return night[edge] + (twilight / referenceNight.length) * night.length;
}

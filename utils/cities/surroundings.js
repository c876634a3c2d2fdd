import { isKnownZone, offsetMinutes } from '../zones';
import { citiesAround } from './cityList';

const SAME_ZONE_KM = 100;
const NEAR_KM = 30;

/**
 * The zone of a position, and the names of the city that it is near (null if none is).
 * The phone's zone settles which side of a border it is on, but only if a city around agrees:
 * a traveller's phone may still be on the zone of home.
 */
export function surroundingsOf(position, phoneZone, now) {
  const around = citiesAround(position, SAME_ZONE_KM);
  const [nearest] = around;
  const phoneAgrees =
    isKnownZone(phoneZone) &&
    nearest.distanceKm <= SAME_ZONE_KM &&
    around.some((city) => offsetMinutes(city.tz, now) === offsetMinutes(phoneZone, now));
  const isNear = nearest.distanceKm <= NEAR_KM;
  return {
    tz: phoneAgrees ? phoneZone : nearest.tz,
    nameFa: isNear ? nearest.nameFa : null,
    nameEn: isNear ? nearest.nameEn : null,
  };
}

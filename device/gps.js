import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { MINUTE, SECOND } from '../constants/time';

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: SECOND,
  // With a distance filter, a stationary device receives no fixes.
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

/** With approximate access, iOS reports about this accuracy or worse and updates rarely. */
const COARSE_ACCURACY_M = 1000;
const MAX_FIX_AGE_MS = { precise: MINUTE, coarse: 20 * MINUTE };

/** iOS starts a watch with its cached position, which can be from another city. */
function isStalePosition({ coords, timestamp }) {
  if (Platform.OS !== 'ios') return false;
  const precision = coords.accuracy >= COARSE_ACCURACY_M ? 'coarse' : 'precise';
  return Date.now() - timestamp > MAX_FIX_AGE_MS[precision];
}

/** iOS reports an unknown value as negative. Android reports it as 0, which can also be real. */
function convertPositionToFix({ coords, timestamp }) {
  const isIos = Platform.OS === 'ios';
  const hasAltitude = coords.altitudeAccuracy > 0 || (!isIos && coords.altitude !== 0);
  const hasCourse = isIos ? coords.heading >= 0 : coords.heading > 0;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    altitude: hasAltitude ? coords.altitude : null,
    accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
    speedMps: coords.speed >= 0 ? coords.speed : null,
    courseDeg: hasCourse ? coords.heading : null,
    timestamp,
  };
}

async function convertPermissionToAccess({ status, android, ios }) {
  // Checked first: with services off, iOS reports the permission itself as denied.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  if (status !== 'granted') return status;
  const isApproximate = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'granted';
}

/** @type {import('./interfaces').Gps} */
export const gps = {
  getAccess: () => Location.getForegroundPermissionsAsync().then(convertPermissionToAccess),
  requestAccess: () => Location.requestForegroundPermissionsAsync().then(convertPermissionToAccess),

  addFixListener(onFix, onError) {
    let isRemoved = false;

    function handlePosition(position) {
      if (!isRemoved && !isStalePosition(position)) onFix(convertPositionToFix(position));
    }

    function handleError() {
      if (!isRemoved) onError();
    }

    const pendingSubscription = Location.watchPositionAsync(
      WATCH_OPTIONS,
      handlePosition,
      handleError,
    ).catch(handleError);

    return () => {
      isRemoved = true;
      // The watch starts asynchronously, so it can resolve after the listener is removed.
      pendingSubscription.then((subscription) => subscription?.remove());
    };
  },
};

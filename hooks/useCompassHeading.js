import { useEffect, useEffectEvent, useState } from 'react';
import { GPS_COURSE_TIMEOUT_MS, SENSOR_TIMEOUT_MS } from '../constants/compass';
import { normalizeBearing } from '../utils/angles';
import {
  hasUsableCourse,
  headingFromSensors,
  isDisturbed,
  isHeldTooSteeply,
  smoothReading,
} from '../utils/geo';
import { createObservable } from '../utils/observable';
import { useIsScreenActive } from './useAppState';
import { useDevice } from './useDevice';

function useSensorHeading(heading, isEnabled, expectedField) {
  const { sensors } = useDevice();
  const [status, setStatus] = useState('starting');

  const publishReading = useEffectEvent((reading) => {
    if (isHeldTooSteeply(reading)) {
      setStatus('tilted');
      return;
    }
    const degrees = headingFromSensors(reading);
    if (degrees !== null) heading.setValue(degrees);
    setStatus(degrees === null || isDisturbed(reading, expectedField) ? 'interference' : 'valid');
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    let isStopped = false;
    let average = null;
    let timeoutId;
    let removeReadingListener;

    function restartTimeout() {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => setStatus('unavailable'), SENSOR_TIMEOUT_MS);
    }

    function handleReading(reading) {
      restartTimeout();
      average = smoothReading(average, reading);
      publishReading(average);
    }

    restartTimeout();
    sensors.isAvailable().then((isAvailable) => {
      if (isStopped) return;
      if (isAvailable) removeReadingListener = sensors.addReadingListener(handleReading);
      else setStatus('unavailable');
    });

    return () => {
      isStopped = true;
      clearTimeout(timeoutId);
      removeReadingListener?.();
      setStatus('starting');
    };
  }, [sensors, isEnabled]);

  return status;
}

function useCourseHeading(heading, isEnabled, { fix, problem }, declination) {
  const [expiredFix, setExpiredFix] = useState(null);
  const hasCourse = isEnabled && fix !== null && fix !== expiredFix && hasUsableCourse(fix);

  useEffect(() => {
    if (!hasCourse) return undefined;
    heading.setValue(normalizeBearing(fix.courseDeg - declination));
    const timeoutId = setTimeout(() => setExpiredFix(fix), GPS_COURSE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [heading, hasCourse, fix, declination]);

  if (hasCourse) return 'valid';
  return problem === null ? 'noCourse' : 'gpsUnavailable';
}

/**
 * Returns `heading`, an observable of degrees from magnetic north (null before the first value),
 * and `status`: "valid" or a key under "compass.status". The heading is not React state, so a
 * sensor reading does not re-render the caller.
 * @param {object | null} expectedField the `magneticField` result; null if the position is unknown
 */
export function useCompassHeading(compassMode, gpsState, expectedField) {
  const [heading] = useState(() => createObservable(null));
  const isGpsMode = compassMode === 'gps';
  const isSensorEnabled = useIsScreenActive() && !isGpsMode;
  const sensorStatus = useSensorHeading(heading, isSensorEnabled, expectedField);
  const courseStatus = useCourseHeading(heading, isGpsMode, gpsState, expectedField?.declination);
  return { heading, status: isGpsMode ? courseStatus : sensorStatus };
}

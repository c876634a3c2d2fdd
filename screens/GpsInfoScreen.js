import { useEffect } from 'react';
import { Card, Notice, Screen, ValueRow } from '../components/common';
import { GpsProblemNotice } from '../components/location/GpsProblemNotice';
import { MINUTE, SECOND } from '../constants/time';
import { useNow } from '../hooks/useClock';
import { useDevice } from '../hooks/useDevice';
import { useGps } from '../hooks/useGps';
import { useLocale } from '../hooks/useLocale';
import { isMagneticModelOutdated, magneticField } from '../utils/geo';
import { padToTwoDigits } from '../utils/numbers';
import { wallClockAtOffset } from '../utils/zones';

function formatFixTime(locale, timestamp, clock) {
  const { minutes } = wallClockAtOffset(clock.getOffset(timestamp), timestamp);
  const seconds = locale.localizeDigits(padToTwoDigits(Math.floor((timestamp % MINUTE) / SECOND)));
  return locale.appendDayPeriod(`${locale.formatTimeDigits(minutes)}:${seconds}`, minutes);
}

const formatCoordinate = (locale, value) => locale.formatDegrees(value, 5);
const formatAngle = (locale, value) => locale.formatDegrees(value, 1);
const formatMetres = (locale, value) =>
  locale.getText('units.metres', { value: locale.formatDecimal(value, 0) });
const formatSpeed = (locale, value) =>
  locale.getText('units.metresPerSecond', { value: locale.formatDecimal(value, 1) });

const READINGS = [
  {
    field: 'lat',
    labelKey: 'location.latitude',
    formatValue: formatCoordinate,
    testID: 'gps-latitude',
  },
  {
    field: 'lon',
    labelKey: 'location.longitude',
    formatValue: formatCoordinate,
    testID: 'gps-longitude',
  },
  {
    field: 'altitude',
    labelKey: 'gps.altitude',
    formatValue: formatMetres,
    testID: 'gps-altitude',
  },
  {
    field: 'accuracyM',
    labelKey: 'gps.accuracy',
    formatValue: formatMetres,
    testID: 'gps-accuracy',
  },
  { field: 'speedMps', labelKey: 'gps.speed', formatValue: formatSpeed, testID: 'gps-speed' },
  { field: 'courseDeg', labelKey: 'gps.course', formatValue: formatAngle, testID: 'gps-course' },
  {
    field: 'timestamp',
    labelKey: 'gps.fixTime',
    formatValue: formatFixTime,
    testID: 'gps-fix-time',
  },
  {
    field: 'declination',
    labelKey: 'gps.declination',
    formatValue: formatAngle,
    testID: 'gps-declination',
  },
];

function addDeclination(fix, time) {
  const { declination } = magneticField({ ...fix, altitudeM: fix.altitude, time });
  return { ...fix, declination };
}

function GpsReadings() {
  const { clock } = useDevice();
  const locale = useLocale();
  const { getText } = locale;
  const now = useNow();
  const { fix, problem, requestAccess } = useGps();
  const values = fix === null ? {} : addDeclination(fix, now);

  useEffect(() => {
    requestAccess();
  }, [requestAccess]);

  return (
    <>
      <GpsProblemNotice problem={problem} onRetry={requestAccess} />
      {fix === null && problem === null && <Notice message={getText('gps.searching')} />}
      <Card isList>
        {READINGS.map(({ field, labelKey, formatValue, testID }) => (
          <ValueRow
            key={field}
            label={getText(labelKey)}
            value={
              Number.isFinite(values[field])
                ? formatValue(locale, values[field], clock)
                : getText('common.unknown')
            }
            testID={testID}
          />
        ))}
      </Card>
      {isMagneticModelOutdated(now) && <Notice message={getText('gps.modelOutdated')} />}
    </>
  );
}

export function GpsInfoScreen() {
  const { getText } = useLocale();
  return (
    <Screen title={getText('gps.title')} testID="gps-info-screen">
      <GpsReadings />
    </Screen>
  );
}

import { memo, useMemo } from 'react';
import { COMPASS_MODES, NORTH_REFS } from '../../constants/compass';
import { useNow } from '../../hooks/useClock';
import { useCompassHeading } from '../../hooks/useCompassHeading';
import { useGps } from '../../hooks/useGps';
import { useGpsLocationRequest } from '../../hooks/useGpsLocation';
import { useLocale } from '../../hooks/useLocale';
import { useLocationActions } from '../../hooks/useLocation';
import { useSettingProps, useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { formatSunHint } from '../../locales/compassText';
import { getCompassGeometry } from '../../utils/compassGeometry';
import { roundToTenth } from '../../utils/numbers';
import { Button, Card, Notice, RadioGroup } from '../common';
import { GpsProblemNotice } from '../location/GpsProblemNotice';
import { CompassDial } from './CompassDial';
import { CompassReadout } from './CompassReadout';
import { QiblaCard } from './QiblaCard';

function SensorNotice({ status }) {
  const { getText } = useLocale();
  const updateSettings = useUpdateSettings();
  if (status === 'interference') {
    return <Notice message={getText('compass.interferenceHint')} testID="interference-notice" />;
  }
  if (status !== 'unavailable') return null;
  return (
    <Notice message={getText('compass.unavailableHint')}>
      <Button
        title={getText('compass.switchToGps')}
        onPress={() => updateSettings({ compassMode: 'gps' })}
        testID="switch-to-gps"
      />
    </Notice>
  );
}

const CompassOptions = memo(function CompassOptions({ hasPosition }) {
  const { getText } = useLocale();
  const modeProps = useSettingProps('compassMode');
  const northRefProps = useSettingProps('northRef');
  return (
    <Card>
      <RadioGroup
        label={getText('compass.source')}
        options={COMPASS_MODES}
        formatOption={(mode) => getText(`compass.modes.${mode}`)}
        testID="compass-mode"
        {...modeProps}
      />
      {hasPosition && (
        <RadioGroup
          label={getText('compass.north')}
          options={NORTH_REFS}
          formatOption={(northRef) => getText(`compass.northRefs.${northRef}`)}
          testID="north-ref"
          {...northRefProps}
        />
      )}
    </Card>
  );
});

/** The live compass: readout, dial, qibla card and options. */
export function Compass() {
  const locale = useLocale();
  const { location, compassMode, northRef } = useSettings();
  const { selectLocation } = useLocationActions();
  const now = useNow();
  const gps = useGps();
  const gpsRequest = useGpsLocationRequest((gpsLocation) => {
    selectLocation(gpsLocation);
    gps.restartWatch();
  });

  const position = gps.fix ?? location;
  const geometry = useMemo(
    () => getCompassGeometry(position, northRef, now),
    [position, northRef, now],
  );
  const { qibla, sunBearing } = geometry;
  const { heading, status } = useCompassHeading(compassMode, gps, geometry.field);

  return (
    <>
      <CompassReadout heading={heading} status={status} geometry={geometry} />
      {/* Rounded, so that the small change with each GPS fix does not re-render the dial. */}
      <CompassDial
        heading={heading}
        headingOffset={roundToTenth(geometry.headingOffset)}
        qiblaBearing={qibla === null ? null : roundToTenth(qibla.bearing)}
        sunBearing={sunBearing === null ? null : Math.round(sunBearing)}
        isDimmed={status !== 'valid'}
      />
      <SensorNotice status={status} />
      {compassMode === 'gps' && (
        <GpsProblemNotice problem={gps.problem} onRetry={gps.requestAccess} />
      )}
      <QiblaCard geometry={geometry} fix={gps.fix} now={now} gpsRequest={gpsRequest} />
      <CompassOptions hasPosition={position !== null} />
      {qibla !== null && sunBearing !== null && (
        <Notice message={formatSunHint(locale, sunBearing, qibla.bearing)} testID="sun-hint" />
      )}
    </>
  );
}

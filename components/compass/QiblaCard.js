import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/themes';
import { useLocale } from '../../hooks/useLocale';
import { useSettings } from '../../hooks/useSettings';
import {
  formatCoordinates,
  formatGpsQuality,
  formatLocationName,
} from '../../locales/locationText';
import { getCompassGeometry } from '../../utils/compassGeometry';
import { AppText, Button, Card } from '../common';
import { UseGpsControl } from '../location/UseGpsControl';

function NoQiblaCard({ reason, hasFix, gpsRequest }) {
  const navigation = useNavigation();
  const { getText } = useLocale();
  const chooseCityButton = (
    <Button
      title={getText('location.choose')}
      icon="map-pin"
      onPress={() => navigation.navigate('Location')}
      testID="choose-city"
    />
  );
  return (
    <Card testID="no-qibla">
      <AppText>{getText(reason ? `compass.noQibla.${reason}` : 'compass.needsLocation')}</AppText>
      {!hasFix && <UseGpsControl request={gpsRequest} secondaryButton={chooseCityButton} />}
    </Card>
  );
}

/** Shows the bearing from the chosen location, for comparison with that from a live fix. */
function ChosenLocationBearing({ location, northRef, now }) {
  const locale = useLocale();
  const { qibla } = getCompassGeometry(location, northRef, now);
  if (qibla === null) return null;
  const label = locale.getText('compass.qiblaFrom', {
    location: formatLocationName(locale, location),
  });
  return (
    <AppText variant="label" testID="chosen-location-bearing">
      {`${label}: ${locale.formatDegrees(qibla.bearing, 1)}`}
    </AppText>
  );
}

/** `geometry` is for `fix` if that is not null, and otherwise for the chosen location. */
export function QiblaCard({ geometry, fix, now, gpsRequest }) {
  const locale = useLocale();
  const { getText } = locale;
  const { location } = useSettings();
  const { qibla, northRef, noQiblaReason } = geometry;
  if (qibla === null) {
    return <NoQiblaCard reason={noQiblaReason} hasFix={fix !== null} gpsRequest={gpsRequest} />;
  }

  const locationName = fix ? getText('compass.livePosition') : formatLocationName(locale, location);
  const sourceText = fix
    ? `${getText('location.coordinates')}: ${formatCoordinates(locale, fix)}`
    : formatGpsQuality(locale, location, now);
  return (
    <Card style={styles.card} testID="qibla-card">
      <View style={styles.row}>
        <View style={styles.column} accessible>
          <AppText variant="caption" color="secondary">
            {getText('compass.qiblaFrom', { location: locationName })}
          </AppText>
          <AppText variant="display" isBold testID="qibla-bearing">
            {locale.formatDegrees(qibla.bearing, 1)}
          </AppText>
        </View>
        <View style={styles.column} accessible>
          <AppText variant="caption" color="secondary">
            {getText('compass.distance')}
          </AppText>
          <AppText variant="title" isBold testID="kaaba-distance">
            {getText('units.kilometres', { value: locale.formatKilometres(qibla.distanceKm) })}
          </AppText>
        </View>
      </View>
      <AppText variant="caption" color="secondary">
        {getText(`compass.fromNorth.${northRef}`)}
      </AppText>
      {sourceText !== '' && (
        <AppText variant="caption" color="secondary">
          {sourceText}
        </AppText>
      )}
      {fix !== null && location?.kind !== 'gps' && (
        <ChosenLocationBearing location={location} northRef={northRef} now={now} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
  column: { flexShrink: 1 },
});

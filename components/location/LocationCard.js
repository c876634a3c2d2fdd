import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/themes';
import { useNow } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useActiveLocation } from '../../hooks/useLocation';
import { useSettings } from '../../hooks/useSettings';
import { formatGpsQuality, formatLocationName } from '../../locales/locationText';
import { AppText, Badge, Card, Icon, Touchable } from '../common';

/** Shows the active location with `utcOffset` in minutes, and opens the location picker. */
export function LocationCard({ utcOffset }) {
  const navigation = useNavigation();
  const locale = useLocale();
  const location = useActiveLocation();
  const isDefault = useSettings().location === null;
  const now = useNow();
  return (
    <Card isList>
      <Touchable
        accessibilityHint={locale.getText('location.change')}
        style={[styles.row, styles.button]}
        onPress={() => navigation.navigate('Location')}
        testID="open-location"
      >
        <View style={styles.texts}>
          <View style={styles.row}>
            <AppText variant="title" isBold testID="location-name">
              {formatLocationName(locale, location)}
            </AppText>
            {location.kind === 'gps' && <Badge>{locale.getText('location.gpsBadge')}</Badge>}
          </View>
          <AppText variant="caption" color="secondary">
            {locale.joinList([
              locale.formatUtcOffset(utcOffset),
              formatGpsQuality(locale, location, now),
            ])}
          </AppText>
          {isDefault && <AppText variant="label">{locale.getText('location.invitation')}</AppText>}
        </View>
        <Icon name="map-pin" size={22} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  button: { paddingVertical: SPACING.xs },
  texts: { flex: 1 },
});

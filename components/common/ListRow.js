import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/themes';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const DISCLOSURE_ICON = <Icon name="next" color="secondary" />;

export function ListRow({ icon, label, valueText, accessory = DISCLOSURE_ICON, ...props }) {
  const { isLargeText } = useTheme();
  return (
    <Touchable style={styles.row} label={valueText ? `${label}: ${valueText}` : label} {...props}>
      {icon && !isLargeText && <Icon name={icon} color="secondary" />}
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        {valueText && (
          <AppText variant="label" color="secondary">
            {valueText}
          </AppText>
        )}
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});

import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/themes';
import { AppText } from './AppText';

/** A read-only label and value, with an optional `caption` under the value. */
export function ValueRow({ label, value, caption, testID }) {
  return (
    <View style={styles.row} accessible testID={testID && `${testID}-row`}>
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
      <View style={styles.value}>
        <AppText isBold testID={testID}>
          {value}
        </AppText>
        {caption && (
          <AppText variant="caption" color="secondary">
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  value: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
});

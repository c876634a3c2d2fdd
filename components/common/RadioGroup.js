import { View } from 'react-native';
import { SPACING } from '../../constants/themes';
import { createStylesHook } from '../../hooks/useTheme';
import { Button } from './Button';

/** `layout` is "row", "grid" or "column". Each option's test id is `${testID}-${option}`. */
export function RadioGroup({
  label,
  options,
  value,
  formatOption,
  onChange,
  layout = 'row',
  testID,
}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Button
          key={String(option)}
          role="radio"
          aria-checked={option === value}
          title={formatOption(option)}
          variant={option === value ? 'solid' : 'outline'}
          style={[styles.option, styles[layout]]}
          onPress={() => onChange(option)}
          testID={`${testID}-${option}`}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ fontScale, isNarrow }) => {
  // Where equal widths could break a word, the options take their content's width and wrap.
  const canUseEqualWidths = fontScale <= 1 && !isNarrow;
  return {
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    option: { flexGrow: 1, maxWidth: '100%' },
    row: canUseEqualWidths ? { flexBasis: 0 } : {},
    grid: canUseEqualWidths ? { flexBasis: '30%' } : { minWidth: '30%' },
    column: { flexBasis: '100%' },
  };
});

import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';

/** Previous and next buttons around `children`. Calls `onStep` with -1 or 1. */
export function Stepper({
  previousLabel,
  nextLabel,
  hasPrevious,
  hasNext,
  onStep,
  testID,
  children,
}) {
  return (
    <View style={styles.row}>
      <IconButton
        icon="previous"
        label={previousLabel}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
        testID={`${testID}-previous`}
      />
      <View style={styles.content}>{children}</View>
      <IconButton
        icon="next"
        label={nextLabel}
        disabled={!hasNext}
        onPress={() => onStep(1)}
        testID={`${testID}-next`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
});

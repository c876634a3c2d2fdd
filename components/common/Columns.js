import { Children } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../constants/themes';
import { createStylesHook } from '../../hooks/useTheme';

/** Lays out its children in equal columns, or stacks them at a large font scale. */
export function Columns({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
    </View>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  container: { flexDirection: isLargeText ? 'column' : 'row', gap: SPACING.sm },
  column: isLargeText ? {} : { flex: 1 },
}));

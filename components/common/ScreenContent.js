import { FlatList, ScrollView } from 'react-native';
import { SPACING } from '../../constants/themes';
import { createStylesHook } from '../../hooks/useTheme';

const SCROLL_PROPS = { keyboardShouldPersistTaps: 'handled', tabIndex: 0 };

/** Rows are keyed by index, so that new data updates them instead of remounting them. */
const getIndexKey = (_item, index) => String(index);

export function ScreenScrollView(props) {
  const styles = useStyles();
  return (
    <ScrollView
      {...SCROLL_PROPS}
      style={styles.fill}
      contentContainerStyle={[styles.content, styles.stack]}
      {...props}
    />
  );
}

/** A FlatList for a Screen with `hasList`. `children` form its header. */
export function ScreenList({ children, ...props }) {
  const styles = useStyles();
  return (
    <FlatList
      {...SCROLL_PROPS}
      style={styles.fill}
      contentContainerStyle={styles.content}
      keyExtractor={getIndexKey}
      // Lets unchanged rows skip a render, if `renderItem` is also unchanged.
      strictMode
      windowSize={3}
      // On Android, clipping detaches a sticky header or a focused field that scrolls out of view.
      removeClippedSubviews={false}
      ListHeaderComponent={<>{children}</>}
      ListHeaderComponentStyle={[styles.stack, styles.listHeader]}
      ListFooterComponentStyle={[styles.stack, styles.listFooter]}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ gutter }) => ({
  fill: { flex: 1 },
  content: { paddingHorizontal: gutter, paddingVertical: SPACING.md },
  stack: { gap: SPACING.md },
  listFooter: { marginTop: SPACING.md },
  listHeader: { marginBottom: SPACING.sm },
}));

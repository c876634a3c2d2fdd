import { FlatList, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/themes';
import { createStylesHook } from '../../hooks/useTheme';
import { Header } from './Header';

/** Rows are keyed by index, so that new data updates them instead of remounting them. */
const getIndexKey = (_item, index) => String(index);

function ScreenContent({ listProps, children }) {
  const styles = useStyles();
  const scrollProps = {
    style: styles.fill,
    contentContainerStyle: styles.content,
    keyboardShouldPersistTaps: 'handled',
    tabIndex: 0,
  };

  if (!listProps) {
    return (
      <ScrollView {...scrollProps} contentContainerStyle={[styles.content, styles.stack]}>
        {children}
      </ScrollView>
    );
  }
  return (
    <FlatList
      {...scrollProps}
      keyExtractor={getIndexKey}
      windowSize={3}
      ListHeaderComponent={<>{children}</>}
      ListHeaderComponentStyle={[styles.stack, styles.listHeader]}
      ListFooterComponentStyle={[styles.stack, styles.listFooter]}
      {...listProps}
    />
  );
}

/**
 * A header, scrolling content and an optional fixed `footer`. Other props go to the Header.
 * With `listProps`, the content is a FlatList and `children` form its header.
 */
export function Screen({ footer, listProps, testID, children, ...headerProps }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingBottom: bottom }]} testID={testID}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Header {...headerProps} />
        <ScreenContent listProps={listProps}>{children}</ScreenContent>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isNarrow }) => {
  // The narrow gutter keeps each of the seven day cells at the minimum touch size.
  const gutter = isNarrow ? SPACING.xs : SPACING.md;
  return {
    screen: { flex: 1, backgroundColor: colors.page },
    fill: { flex: 1 },
    content: { paddingHorizontal: gutter, paddingVertical: SPACING.md },
    stack: { gap: SPACING.md },
    listFooter: { marginTop: SPACING.md },
    listHeader: { marginBottom: SPACING.sm },
    footer: { paddingHorizontal: gutter, paddingVertical: SPACING.sm, gap: SPACING.sm },
  };
});

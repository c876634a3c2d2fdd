import { Fragment } from 'react';
import { FlatList, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/themes';
import { createStylesHook } from '../../hooks/useTheme';
import { AfterFirstFrame } from './AfterFirstFrame';
import { Header } from './Header';

/** Rows are keyed by index, so that new data updates them instead of remounting them. */
const getIndexKey = (_item, index) => String(index);

function ScreenContent({ listProps, testID, children }) {
  const styles = useStyles();
  const scrollProps = {
    style: styles.fill,
    contentContainerStyle: styles.content,
    keyboardShouldPersistTaps: 'handled',
    tabIndex: 0,
    testID,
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
      // On Android, clipping detaches a sticky header or a focused field that scrolls out of view.
      removeClippedSubviews={false}
      ListHeaderComponent={<>{children}</>}
      ListHeaderComponentStyle={[styles.stack, styles.listHeader]}
      ListFooterComponentStyle={[styles.stack, styles.listFooter]}
      {...listProps}
    />
  );
}

/**
 * A header, scrolling content and an optional fixed `footer`. Other props go to the Header,
 * unless `header` replaces it.
 * With `listProps`, the content is a FlatList and `children` form its header.
 * With `isDeferred`, the content mounts one frame after the header, so that the opening
 * transition runs on the UI thread while the content renders.
 */
export function Screen({
  header,
  footer,
  listProps,
  isDeferred = true,
  testID,
  children,
  ...headerProps
}) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const Body = isDeferred ? AfterFirstFrame : Fragment;

  return (
    <View style={[styles.screen, { paddingBottom: bottom }]} testID={testID}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header ?? <Header {...headerProps} />}
        <Body>
          <ScreenContent listProps={listProps} testID={`${testID}-content`}>
            {children}
          </ScreenContent>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Body>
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

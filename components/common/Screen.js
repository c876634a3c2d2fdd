import { Fragment } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/themes';
import { createStylesHook } from '../../hooks/useTheme';
import { AfterFirstFrame } from './AfterFirstFrame';
import { Header } from './Header';
import { ScreenScrollView } from './ScreenContent';

/**
 * A header, scrolling `children` and an optional fixed `footer`. Other props go to the Header.
 * With `hasList`, `children` render a ScreenList, which scrolls itself.
 * With `isDeferred`, the content mounts one frame after the header, so that the opening
 * transition runs on the UI thread while the content renders.
 */
export function Screen({
  footer,
  hasList = false,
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
        <Header {...headerProps} />
        <Body>
          {hasList ? (
            children
          ) : (
            <ScreenScrollView testID={`${testID}-content`}>{children}</ScreenScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Body>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, gutter }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  footer: { paddingHorizontal: gutter, paddingVertical: SPACING.sm, gap: SPACING.sm },
}));

import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/themes';
import { useLocale } from '../../hooks/useLocale';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { DirectionView } from './DirectionView';
import { IconButton } from './IconButton';

/** A modal bottom sheet. It is visible for as long as it is mounted. */
export function Sheet({ title, onClose, children }) {
  const styles = useStyles();
  const { getText } = useLocale();
  const { top, bottom } = useSafeAreaInsets();
  const animationType = useReducedMotion() ? 'none' : 'fade';

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      aria-label={title}
      onRequestClose={onClose}
    >
      <DirectionView style={[styles.backdrop, { paddingTop: top + SPACING.lg }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <Pressable style={StyleSheet.absoluteFill} onPress={onClose} tabIndex={-1} aria-hidden />
          <View style={[styles.panel, { paddingBottom: bottom }]} testID="sheet">
            <View style={styles.titleRow}>
              <AppText role="heading" variant="subtitle" isBold>
                {title}
              </AppText>
              <IconButton
                icon="x"
                label={getText('common.close')}
                onPress={onClose}
                testID="sheet-close"
              />
            </View>
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </DirectionView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors, isNarrow }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACING.sm,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.sm,
  },
  content: {
    gap: SPACING.sm,
    paddingHorizontal: isNarrow ? 6 : SPACING.lg,
    paddingBottom: SPACING.lg,
  },
}));

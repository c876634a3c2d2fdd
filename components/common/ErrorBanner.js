import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, SPACING } from '../../constants/themes';
import { useBannerError, useSetBannerError } from '../../hooks/useErrorBanner';
import { useLocale } from '../../hooks/useLocale';
import { Button } from './Button';
import { Notice } from './Notice';

export function ErrorBanner() {
  const { getText } = useLocale();
  const { top } = useSafeAreaInsets();
  const errorKey = useBannerError();
  const setBannerError = useSetBannerError();
  if (errorKey === null) return null;

  return (
    <View style={[styles.banner, { top: top + HEADER_HEIGHT }]}>
      <Notice message={getText(`errors.${errorKey}`)} isAlert testID="error-banner">
        <Button title={getText('common.close')} onPress={() => setBannerError(null)} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', start: SPACING.sm, end: SPACING.sm },
});

import { useDevice } from '../../hooks/useDevice';
import { useSetBannerError } from '../../hooks/useErrorBanner';
import { useLocale } from '../../hooks/useLocale';
import { IconButton } from './IconButton';

export function ShareButton({ createText, testID }) {
  const { sharing } = useDevice();
  const { getText } = useLocale();
  const setBannerError = useSetBannerError();
  const shareText = () => sharing.shareText(createText()).catch(() => setBannerError('share'));
  return (
    <IconButton
      icon="share-2"
      label={getText('common.share')}
      onPress={shareText}
      testID={testID}
    />
  );
}

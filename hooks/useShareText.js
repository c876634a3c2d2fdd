import { useDevice } from './useDevice';
import { useSetBannerError } from './useErrorBanner';

export function useShareText() {
  const { sharing } = useDevice();
  const setBannerError = useSetBannerError();
  return (text) => sharing.shareText(text).catch(() => setBannerError('share'));
}

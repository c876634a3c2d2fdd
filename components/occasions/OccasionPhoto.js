import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/themes';
import { useDevice } from '../../hooks/useDevice';
import { useLocale } from '../../hooks/useLocale';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, Icon } from '../common';

const KIND_ICONS = { birthday: 'gift', anniversary: 'heart', memorial: 'feather' };

/** Returns width / height of the image at `uri`; 4 / 3 until it is known. */
function useAspectRatio(uri) {
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  useEffect(() => {
    if (!uri) return;
    const handleSize = (width, height) => setAspectRatio(width / height);
    // The Image's own onError handles a failure.
    Image.getSize(uri, handleSize, () => {});
  }, [uri]);
  return aspectRatio;
}

/**
 * Shows the photo of an occasion or draft, or a placeholder if it has none or the file is missing.
 * `size` is "thumbnail", "preview" or "full".
 */
export function OccasionPhoto({ occasion, size, testID }) {
  const styles = useStyles();
  const { photos } = useDevice();
  const { getText } = useLocale();
  const [failedUri, setFailedUri] = useState(null);
  const { kind, photoPath, pickedPhotoUri } = occasion;
  const uri = pickedPhotoUri ?? (photoPath && photos.getPhotoUri(photoPath));
  const isThumbnail = size === 'thumbnail';
  const aspectRatio = useAspectRatio(size === 'full' ? uri : null);

  if (uri && uri !== failedUri) {
    return (
      <Image
        source={{ uri }}
        resizeMode={isThumbnail ? 'cover' : 'contain'}
        // Android otherwise decodes a camera photo at full resolution.
        resizeMethod="resize"
        accessible={!isThumbnail}
        aria-label={isThumbnail ? undefined : getText('occasions.photo')}
        style={[styles.frame, styles[size], size === 'full' && { aspectRatio }]}
        onError={() => setFailedUri(uri)}
        testID={testID}
      />
    );
  }

  const isMissing = Boolean(photoPath || pickedPhotoUri);
  return (
    <View
      style={[styles.frame, isThumbnail ? styles.thumbnail : styles.placeholder]}
      testID={testID && `${testID}-placeholder`}
    >
      <Icon
        name={isMissing ? 'image' : KIND_ICONS[kind]}
        size={isThumbnail ? 22 : 44}
        color="secondary"
      />
      {!isThumbnail && (
        <AppText variant="label" color="secondary" isCentered>
          {getText(isMissing ? 'occasions.photoMissing' : 'occasions.noPhoto')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  thumbnail: { width: 48, height: 48, borderRadius: RADIUS.row, backgroundColor: colors.page },
  preview: { width: '100%', height: 160, backgroundColor: colors.page },
  full: { width: '100%' },
  placeholder: { gap: SPACING.sm, padding: SPACING.xl },
}));

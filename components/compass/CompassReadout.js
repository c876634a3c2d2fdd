import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsScreenActive } from '../../hooks/useAppState';
import { useLocale } from '../../hooks/useLocale';
import { useQiblaGuidance } from '../../hooks/useQiblaGuidance';
import { useTheme } from '../../hooks/useTheme';
import { formatCompassReadout } from '../../locales/compassText';
import { AppText } from '../common';

const ANNOUNCEMENT_DEBOUNCE_MS = 600;

export function CompassReadout({ heading, status, geometry }) {
  const { isNarrow } = useTheme();
  const guidance = useQiblaGuidance(heading, geometry, status === 'valid');
  const { title, subtitle, spokenText } = formatCompassReadout(useLocale(), {
    ...guidance,
    status,
    northRef: geometry.northRef,
  });
  useAnnouncement(useIsScreenActive() ? spokenText : null, ANNOUNCEMENT_DEBOUNCE_MS);

  return (
    <View accessible role="group" aria-label={spokenText} testID="compass-readout">
      <AppText variant={isNarrow ? 'title' : 'heading'} isBold isCentered testID="compass-title">
        {title}
      </AppText>
      <AppText variant="label" color="secondary" isCentered testID="compass-subtitle">
        {subtitle}
      </AppText>
    </View>
  );
}

import { useLocale } from '../../hooks/useLocale';
import { useActiveLocation } from '../../hooks/useLocation';
import { useSettings } from '../../hooks/useSettings';
import { formatDayShareText } from '../../locales/shareText';
import { ShareButton } from '../common';

export function ShareDayButton({ times, testID }) {
  const locale = useLocale();
  const location = useActiveLocation();
  const { adjustments } = useSettings();
  return (
    <ShareButton
      createText={() => formatDayShareText(locale, { times, location, adjustments })}
      testID={testID}
    />
  );
}

import { DeviceContext } from './useDevice';
import { ErrorBannerProvider } from './useErrorBanner';
import { LocaleProvider } from './useLocale';
import { NotificationsProvider } from './useNotifications';
import { OccasionsProvider } from './useOccasions';
import { SettingsProvider } from './useSettings';
import { ThemeProvider } from './useTheme';

export function AppProviders({ device, initialSettings, children }) {
  return (
    <DeviceContext value={device}>
      <ErrorBannerProvider>
        <SettingsProvider initialSettings={initialSettings}>
          <LocaleProvider>
            <ThemeProvider>
              <OccasionsProvider>
                <NotificationsProvider>{children}</NotificationsProvider>
              </OccasionsProvider>
            </ThemeProvider>
          </LocaleProvider>
        </SettingsProvider>
      </ErrorBannerProvider>
    </DeviceContext>
  );
}

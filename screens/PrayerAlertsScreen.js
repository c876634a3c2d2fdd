import { AppText, Button, Card, ListRow, Notice, Screen, Select } from '../components/common';
import { LastAlertDate } from '../components/notifications/LastAlertDate';
import { NotificationAccessNotice } from '../components/notifications/NotificationAccessNotice';
import { ALERT_LEAD_MINUTES } from '../constants/notifications';
import { ENTRY_NAMES } from '../constants/schools';
import { useLocale } from '../hooks/useLocale';
import { useNotifications } from '../hooks/useNotifications';
import { useSettings, useUpdateSettings } from '../hooks/useSettings';
import { formatLocationName } from '../locales/locationText';
import { getEntryName, getSchoolName } from '../locales/prayerText';
import { listEnabledAlerts } from '../utils/notifications';
import { isObserved } from '../utils/prayer';

const OFF = 'off';
const LEAD_OPTIONS = [OFF, ...ALERT_LEAD_MINUTES];

function AlertSelect({ name }) {
  const locale = useLocale();
  const { alerts } = useSettings();
  const updateSettings = useUpdateSettings();
  const { requestPermission } = useNotifications();

  function formatOption(option) {
    if (option === OFF) return locale.getText('common.off');
    return locale.getText(option === 0 ? 'alerts.atTime' : 'alerts.before', { count: option });
  }

  function handleChange(option) {
    const nextAlerts = { ...alerts, [name]: option };
    if (option === OFF) delete nextAlerts[name];
    else requestPermission();
    updateSettings({ alerts: nextAlerts });
  }

  return (
    <Select
      Trigger={ListRow}
      icon={name in alerts ? 'bell' : 'bell-off'}
      label={getEntryName(locale, name)}
      options={LEAD_OPTIONS}
      value={alerts[name] ?? OFF}
      formatOption={formatOption}
      onChange={handleChange}
      testID={`alert-${name}`}
    />
  );
}

export function PrayerAlertsScreen({ navigation }) {
  const locale = useLocale();
  const { getText } = locale;
  const settings = useSettings();
  const { location, school } = settings;

  return (
    <Screen title={getText('alerts.title')} testID="alerts-screen">
      {location === null ? (
        <Notice message={getText('alerts.needsLocation')}>
          <Button
            title={getText('location.choose')}
            icon="map-pin"
            variant="solid"
            onPress={() => navigation.navigate('Location')}
            testID="choose-city"
          />
        </Notice>
      ) : (
        <>
          <AppText variant="label" color="secondary">
            {getText('alerts.intro', {
              location: formatLocationName(locale, location),
              school: getSchoolName(locale, school),
            })}
          </AppText>
          <NotificationAccessNotice isRequired={listEnabledAlerts(settings).length > 0} />
          <Card isList>
            {ENTRY_NAMES.filter((name) => isObserved(name, school)).map((name) => (
              <AlertSelect key={name} name={name} />
            ))}
          </Card>
          <LastAlertDate />
        </>
      )}
    </Screen>
  );
}

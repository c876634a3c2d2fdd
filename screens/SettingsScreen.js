import { useNavigation } from '@react-navigation/native';
import { Card, ListRow, Screen, SectionTitle, Select, SwitchRow } from '../components/common';
import { LastAlertDate } from '../components/notifications/LastAlertDate';
import { NotificationAccessNotice } from '../components/notifications/NotificationAccessNotice';
import { LUNAR_VARIANTS } from '../constants/calendars';
import { MODE_NAMES } from '../constants/modes';
import { ASR_FACTORS, HIGH_LAT_METHODS, SCHOOL_NAMES } from '../constants/schools';
import { PALETTE_NAMES } from '../constants/themes';
import { useDevice } from '../hooks/useDevice';
import { useLocale } from '../hooks/useLocale';
import { useActiveLocation } from '../hooks/useLocation';
import { useSettingProps, useSettings } from '../hooks/useSettings';
import { formatLocationName } from '../locales/locationText';
import { listEnabledAlerts } from '../utils/notifications';

function Section({ titleKey, children }) {
  const { getText } = useLocale();
  return (
    <>
      <SectionTitle>{getText(titleKey)}</SectionTitle>
      <Card isList>{children}</Card>
    </>
  );
}

/** `optionsKey` is the locale key under which the option names are found. */
function SelectSetting({ name, optionsKey, ...props }) {
  const { getText } = useLocale();
  const settingProps = useSettingProps(name);
  return (
    <Select
      Trigger={ListRow}
      label={getText(`settings.${name}`)}
      formatOption={(option) => getText(`${optionsKey}.${option}`)}
      {...settingProps}
      {...props}
    />
  );
}

function SwitchSetting({ name, testID }) {
  const { getText } = useLocale();
  const settingProps = useSettingProps(name);
  return <SwitchRow label={getText(`settings.${name}`)} testID={testID} {...settingProps} />;
}

function ScreenLink({ routeName, labelKey, ...props }) {
  const navigation = useNavigation();
  const { getText } = useLocale();
  return (
    <ListRow label={getText(labelKey)} onPress={() => navigation.navigate(routeName)} {...props} />
  );
}

export function SettingsScreen() {
  const { system } = useDevice();
  const locale = useLocale();
  const { getText } = locale;
  const settings = useSettings();
  const location = useActiveLocation();

  const formatCount = (scope, count) =>
    count === 0 ? getText('common.none') : getText(`${scope}.enabledCount`, { count });

  return (
    <Screen title={getText('settings.title')} testID="settings-screen">
      <Section titleKey="settings.general">
        <SelectSetting
          name="mode"
          options={MODE_NAMES}
          optionsKey="settings.modes"
          testID="setting-mode"
        />
        <SelectSetting
          name="palette"
          options={PALETTE_NAMES}
          optionsKey="settings.palettes"
          testID="setting-palette"
        />
        <SwitchSetting name="use24h" testID="setting-24h" />
      </Section>
      <Section titleKey="calendar.label">
        <SelectSetting
          name="lunarVariant"
          options={LUNAR_VARIANTS}
          optionsKey="calendar.variants"
          testID="setting-variant"
        />
        <ScreenLink
          routeName="LunarCorrection"
          labelKey="correction.title"
          valueText={formatCount('correction', settings.corrections.length)}
          testID="setting-corrections"
        />
        <SwitchSetting name="holidaysEnabled" testID="setting-holidays" />
        <SwitchSetting name="afghanMonthsEnabled" testID="setting-afghan-months" />
      </Section>
      <Section titleKey="prayer.title">
        <ScreenLink
          routeName="Location"
          labelKey="location.title"
          valueText={formatLocationName(locale, location)}
          testID="setting-location"
        />
        <SelectSetting
          name="school"
          options={SCHOOL_NAMES}
          optionsKey="prayer.schools"
          testID="setting-school"
        />
        <SelectSetting
          name="asrFactor"
          options={ASR_FACTORS}
          optionsKey="settings.asrFactors"
          testID="setting-asr"
        />
        <SelectSetting
          name="highLatMethod"
          options={HIGH_LAT_METHODS}
          optionsKey="settings.highLatMethods"
          hint={getText('settings.highLatHint')}
          testID="setting-high-latitude"
        />
        <ScreenLink
          routeName="Adjustments"
          labelKey="adjustments.title"
          valueText={formatCount(
            'adjustments',
            Object.values(settings.adjustments).filter(Boolean).length,
          )}
          testID="setting-adjustments"
        />
      </Section>
      <Section titleKey="settings.notifications">
        <SwitchSetting name="notificationsEnabled" testID="setting-notifications" />
        <ScreenLink
          routeName="PrayerAlerts"
          labelKey="alerts.title"
          valueText={formatCount('alerts', listEnabledAlerts(settings).length)}
          testID="setting-alerts"
        />
      </Section>
      <NotificationAccessNotice isRequired={false} />
      <LastAlertDate />
      <Card isList>
        <ScreenLink
          routeName="About"
          labelKey="about.title"
          valueText={getText('about.version', { version: system.appVersion })}
          testID="open-about"
        />
      </Card>
    </Screen>
  );
}

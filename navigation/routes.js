import { AboutScreen } from '../screens/AboutScreen';
import { AdjustmentsScreen } from '../screens/AdjustmentsScreen';
import { CompassScreen } from '../screens/CompassScreen';
import { ConverterScreen } from '../screens/ConverterScreen';
import { DayScreen } from '../screens/DayScreen';
import { GpsInfoScreen } from '../screens/GpsInfoScreen';
import { LocationScreen } from '../screens/LocationScreen';
import { LunarCorrectionScreen } from '../screens/LunarCorrectionScreen';
import { MonthScreen } from '../screens/MonthScreen';
import { NewYearScreen } from '../screens/NewYearScreen';
import { OccasionEditorScreen } from '../screens/OccasionEditorScreen';
import { OccasionsScreen } from '../screens/OccasionsScreen';
import { OccasionViewScreen } from '../screens/OccasionViewScreen';
import { PrayerAlertsScreen } from '../screens/PrayerAlertsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TimesScreen } from '../screens/TimesScreen';
import { TimetableScreen } from '../screens/TimetableScreen';

export const SCREENS_BY_ROUTE = {
  Month: MonthScreen,
  Day: DayScreen,
  Converter: ConverterScreen,
  NewYear: NewYearScreen,
  Times: TimesScreen,
  Timetable: TimetableScreen,
  Location: LocationScreen,
  Compass: CompassScreen,
  GpsInfo: GpsInfoScreen,
  Occasions: OccasionsScreen,
  OccasionEditor: OccasionEditorScreen,
  OccasionView: OccasionViewScreen,
  Settings: SettingsScreen,
  PrayerAlerts: PrayerAlertsScreen,
  Adjustments: AdjustmentsScreen,
  LunarCorrection: LunarCorrectionScreen,
  About: AboutScreen,
};

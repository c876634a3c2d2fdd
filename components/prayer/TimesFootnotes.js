import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale';
import { useSettings } from '../../hooks/useSettings';
import { formatAdjustments, formatEndorsement, listLegendLines } from '../../locales/prayerText';
import { AppText, Button, Notice } from '../common';

/** The legend, adjustment and endorsement notes that apply to a list of `getLocalTimes` results. */
export function TimesFootnotes({ timesList }) {
  const navigation = useNavigation();
  const locale = useLocale();
  const entries = timesList.flatMap((times) => times.entries);
  const adjustmentsText = formatAdjustments(locale, useSettings().adjustments);
  const schools = timesList.map(({ school }) => school);
  const endorsementText = formatEndorsement(locale, schools);
  return (
    <>
      {listLegendLines(locale, entries).map((line) => (
        <AppText key={line} variant="caption" color="secondary">
          {line}
        </AppText>
      ))}
      {adjustmentsText && (
        <Notice message={adjustmentsText} testID="adjustments-notice">
          <Button
            title={locale.getText('adjustments.change')}
            onPress={() => navigation.navigate('Adjustments')}
          />
        </Notice>
      )}
      {endorsementText && <Notice message={endorsementText} testID="endorsement-notice" />}
    </>
  );
}

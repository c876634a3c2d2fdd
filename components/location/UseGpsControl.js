import { useLocale } from '../../hooks/useLocale';
import { useActiveLocation } from '../../hooks/useLocation';
import { formatLocationName } from '../../locales/locationText';
import { AppText, Button, Columns, Notice } from '../common';
import { GpsProblemNotice } from './GpsProblemNotice';

/** The "Use GPS" button with the progress and failures of a `useGpsLocationRequest`. */
export function UseGpsControl({ request, secondaryButton }) {
  const locale = useLocale();
  const { getText } = locale;
  const locationName = formatLocationName(locale, useActiveLocation());
  const { isSearching, problem, startRequest, acceptApproximateFix } = request;
  return (
    <>
      <Columns>
        <Button
          title={getText('gps.use')}
          icon="crosshair"
          variant="solid"
          disabled={isSearching}
          onPress={startRequest}
          testID="use-gps"
        />
        {secondaryButton}
      </Columns>
      {isSearching && <Notice message={getText('gps.searching')} isAlert />}
      <GpsProblemNotice problem={problem} onRetry={startRequest}>
        <AppText variant="label">{getText('gps.locationKept', { location: locationName })}</AppText>
        {problem === 'approximate' && (
          <Button
            title={getText('gps.useApproximate')}
            onPress={acceptApproximateFix}
            testID="gps-accept-approximate"
          />
        )}
      </GpsProblemNotice>
    </>
  );
}

import { useLocale } from '../../hooks/useLocale';
import { Button, Notice, SystemSettingsButton } from '../common';

const PROBLEMS_FIXED_IN_SETTINGS = ['denied', 'servicesOff', 'approximate'];

/** Explains a `problem` of `startGpsWatch`. `children` follow the message. */
export function GpsProblemNotice({ problem, onRetry, children }) {
  const { getText } = useLocale();
  if (problem === null) return null;
  return (
    <Notice
      title={problem === 'noSignal' ? getText('gps.noSignal') : undefined}
      message={getText(`gps.problems.${problem}`)}
      isAlert
      testID={`gps-problem-${problem}`}
    >
      {children}
      {PROBLEMS_FIXED_IN_SETTINGS.includes(problem) && (
        <SystemSettingsButton testID="gps-open-settings" />
      )}
      <Button
        title={getText(problem === 'undetermined' ? 'gps.use' : 'common.retry')}
        onPress={onRetry}
        testID="gps-retry"
      />
    </Notice>
  );
}

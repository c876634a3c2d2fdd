import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState, Screen } from '../components/common';
import { useLocale } from '../hooks/useLocale';

/** Replaces a screen that threw while rendering. */
export function ErrorScreen({ onRetry }) {
  const navigation = useNavigation();
  const { getText } = useLocale();
  return (
    <Screen
      title={getText('appName')}
      startAction={navigation.canGoBack() ? undefined : null}
      testID="error-screen"
    >
      <EmptyState
        icon="alert-triangle"
        title={getText('errors.crashTitle')}
        hint={getText('errors.crashBody')}
      />
      <Button
        title={getText('errors.backToCalendar')}
        variant="solid"
        onPress={() => navigation.reset({ index: 0, routes: [{ name: 'Month' }] })}
        testID="error-reset"
      />
      <Button title={getText('common.retry')} onPress={onRetry} testID="error-retry" />
    </Screen>
  );
}

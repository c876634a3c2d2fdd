import { useLocale } from '../../hooks/useLocale';
import { useOccasionActions, useOccasionState } from '../../hooks/useOccasions';
import { Button, Notice } from '../common';

export function UnreadableOccasionsNotice() {
  const { getText } = useLocale();
  const { status, unreadableIds } = useOccasionState();
  const { loadOccasions } = useOccasionActions();
  if (status !== 'failed' && unreadableIds.length === 0) return null;
  return (
    <Notice message={getText('occasions.unreadable')} testID="unreadable-notice">
      <Button title={getText('common.retry')} onPress={loadOccasions} testID="reload-occasions" />
    </Notice>
  );
}

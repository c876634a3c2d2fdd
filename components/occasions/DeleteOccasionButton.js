import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { useOccasionActions } from '../../hooks/useOccasions';
import { Button, ConfirmSheet, Notice } from '../common';

export function DeleteOccasionButton({ occasionId, onDeleted, testID }) {
  const { getText } = useLocale();
  const { deleteOccasion } = useOccasionActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    setHasFailed(false);
    deleteOccasion(occasionId).then(onDeleted, () => setHasFailed(true));
  }

  return (
    <>
      {hasFailed && (
        <Notice message={getText('occasions.deleteFailed')} isAlert testID="delete-failure" />
      )}
      <Button
        title={getText('common.delete')}
        icon="trash-2"
        variant="danger"
        onPress={() => setIsConfirming(true)}
        testID={testID}
      />
      {isConfirming && (
        <ConfirmSheet
          title={getText('occasions.deleteTitle')}
          message={getText('occasions.deleteBody')}
          confirmTitle={getText('common.delete')}
          cancelTitle={getText('common.cancel')}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

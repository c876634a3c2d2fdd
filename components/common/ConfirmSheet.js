import { AppText } from './AppText';
import { Button } from './Button';
import { Columns } from './Columns';
import { Sheet } from './Sheet';

/** Confirms a destructive action. */
export function ConfirmSheet({ title, message, confirmTitle, cancelTitle, onConfirm, onCancel }) {
  return (
    <Sheet title={title} onClose={onCancel}>
      <AppText>{message}</AppText>
      <Columns>
        <Button title={cancelTitle} variant="solid" onPress={onCancel} testID="confirm-cancel" />
        <Button
          title={confirmTitle}
          variant="danger"
          icon="trash-2"
          onPress={onConfirm}
          testID="confirm-accept"
        />
      </Columns>
    </Sheet>
  );
}

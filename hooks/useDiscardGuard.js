import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** While `isDirty`, holds back any navigation that would remove the screen until it is confirmed. */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isDisabledRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isDisabledRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isConfirming: blockedAction !== null,
    cancelDiscard: () => setBlockedAction(null),
    confirmDiscard() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
    disableGuard() {
      isDisabledRef.current = true;
    },
  };
}

import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useRef, useState } from 'react';

import { DiscardDialog } from './DiscardDialog';

interface DiscardPrompt {
  /** Render this anywhere in the form. */
  discardPrompt: ReactNode;
  /** Call after a successful save, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before any navigation removes a screen that has unsaved edits. */
export function useDiscardPrompt(isDirty: boolean): DiscardPrompt {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    discardPrompt: blockedAction && (
      <DiscardDialog
        onDiscard={() => {
          setBlockedAction(undefined);
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(undefined)}
      />
    ),
  };
}

import { use, useEffect } from 'react';
import { Keyboard, Modal, type ModalProps } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { RegisterModalContext } from './useModalTracker';

interface ModalWindowProps extends Pick<ModalProps, 'animationType' | 'children'> {
  label: string;
  onClose: () => void;
}

/** A transparent, edge-to-edge Modal that is open while it is mounted. */
export function ModalWindow({ label, animationType, onClose, children }: ModalWindowProps) {
  const registerModal = use(RegisterModalContext);
  useEffect(() => registerModal?.(), [registerModal]);

  // A KeyboardAvoidingView ignores a keyboard that opened before it mounted.
  useEffect(() => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={animationType}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {/* The screen's insets allow for the rail, tab bar and offline notice, all of which a modal covers. */}
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>
    </Modal>
  );
}

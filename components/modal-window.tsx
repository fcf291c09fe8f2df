import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

interface ModalWindowProps {
  /** Called for Android's back button. */
  onRequestClose(): void;
  children: ReactNode;
}

/** A transparent native window over the whole screen, system bars included. */
export function ModalWindow(props: ModalWindowProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      {...props}
    />
  );
}

import { Modal, type ModalProps } from 'react-native';
import { useIsShown } from '@/platform/shown';
import { ToastHost } from './toast';

/** A phone draws it in a window of its own, which would cover toasts and any screen that a push opens. */
export function Overlay({ children, visible = true, ...props }: ModalProps) {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      visible={useIsShown() && visible}
      {...props}
    >
      {children}
      <ToastHost />
    </Modal>
  );
}

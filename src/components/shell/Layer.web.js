import { Modal } from 'react-native';

/** On the web, Modal brings the dialog role, the focus trap and the Escape key. */
export default function Layer({ label, onClose, isCovered = false, children }) {
  return (
    <Modal transparent aria-label={label} aria-hidden={isCovered} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

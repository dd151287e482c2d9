import { Modal } from 'react-native';
import ArrivalShield from './ArrivalShield';

/** On the web, Modal brings the dialog role, the focus trap and the Escape key. It lies above the app's frame. */
export default function Layer({ label, onClose, isCovered = false, children }) {
  return (
    <Modal transparent aria-label={label} aria-hidden={isCovered} onRequestClose={onClose}>
      <ArrivalShield>{children}</ArrivalShield>
    </Modal>
  );
}

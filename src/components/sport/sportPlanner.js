import { clearSession } from '../../services/sessions';
import { SPORT_SLOTS } from '../../utils/rules/calories';
import SessionForm from './SessionForm';

export default { slots: SPORT_SLOTS, Form: SessionForm, clear: clearSession };

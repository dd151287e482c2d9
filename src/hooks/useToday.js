import { useMoment } from '../store/moment';

export default function useToday() {
  return useMoment((moment) => moment.today);
}

import { useMoment } from '../store/moment';

export default function useZone() {
  return useMoment((moment) => moment.zone);
}

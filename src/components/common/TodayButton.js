import useLocale from '../../hooks/useLocale';
import { readMoment } from '../../store/moment';
import Pill from './Pill';
import Touchable from './Touchable';

/** The way back to the current `unit`: 'day' or 'week'. */
export default function TodayButton({ unit, onChoose }) {
  const { t } = useLocale();
  return (
    <Touchable
      label={t(`stepper.${unit}.current`)}
      onPress={() => onChoose(readMoment().today)}
      className="min-h-11 min-w-11 items-center justify-center"
    >
      <Pill text={t('stepper.todayShort')} />
    </Touchable>
  );
}

import useLocale from '../../hooks/useLocale';
import Text from '../common/Text';
import useDay from './useDay';

export const describeCount = ({ doneCount, total }, t) =>
  total === 0 ? t('tasks.nothingToDo') : t('tasks.doneOf', { doneCount, total });

export default function DayCount(props) {
  const { t } = useLocale();
  const progress = useDay((day) => day.progress);
  return (
    <Text tone="white" {...props}>
      {describeCount(progress, t)}
    </Text>
  );
}

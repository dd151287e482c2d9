import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import Text from '../common/Text';
import DayCount from './DayCount';
import DayRing from './DayRing';

/** What stays of the day's head while the list is scrolled. */
export default function PinnedProgress({ isCelebrating }) {
  const { t } = useLocale();
  return (
    <View
      aria-live="polite"
      className="absolute left-4 right-4 top-0 min-h-10 flex-row items-center gap-3 rounded-card bg-plum px-3.5 shadow-float"
    >
      <DayRing isSmall isCelebrating={isCelebrating} />
      <DayCount variant="strong" className="grow" />
      {isCelebrating && (
        <Text variant="label" tone="white" className="shrink">
          {t('tasks.celebration')}
        </Text>
      )}
    </View>
  );
}

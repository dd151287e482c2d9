import Loaded from '../../src/components/common/Loaded';
import Screen from '../../src/components/common/Screen';
import Leftovers from '../../src/components/tasks/Leftovers';
import useLocale from '../../src/hooks/useLocale';
import usePagedQuery from '../../src/hooks/usePagedQuery';
import useToday from '../../src/hooks/useToday';
import { readLeftovers } from '../../src/services/tasks';

export default function ReviewRoute() {
  const { t } = useLocale();
  const result = usePagedQuery(readLeftovers, useToday());
  return (
    <Screen title={t('tasks.reviewTitle')}>
      <Loaded result={result}>
        {({ rows }) => <Leftovers tasks={rows} onEndReached={result.loadMore} />}
      </Loaded>
    </Screen>
  );
}

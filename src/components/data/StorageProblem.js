import { ScrollView } from 'react-native';
import useLocale from '../../hooks/useLocale';
import { attempt } from '../../services/failures';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';
import Text from '../common/Text';
import WaysOut from './WaysOut';

export default function StorageProblem({ problem, onRetry }) {
  const { t } = useLocale();
  const retry = { label: t('common.retry'), onPress: () => attempt(onRetry(), 'failures.general') };
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow justify-center p-4">
        <Text variant="title" level={1} className="text-center">
          {t(`storage.${problem}.title`)}
        </Text>
        <EmptyState icon="server-outline" text={t(`storage.${problem}.text`)} action={retry} />
        {problem !== 'otherTab' && <WaysOut />}
      </ScrollView>
    </Screen>
  );
}

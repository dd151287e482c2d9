import { useLocalSearchParams } from 'expo-router';
import Loaded from '../../src/components/common/Loaded';
import Screen from '../../src/components/common/Screen';
import DreamDetail from '../../src/components/dreams/DreamDetail';
import useLiveQuery from '../../src/hooks/useLiveQuery';
import useLocale from '../../src/hooks/useLocale';
import { readDream } from '../../src/services/dreams';

export default function DreamRoute() {
  const { t } = useLocale();
  const result = useLiveQuery(readDream, useLocalSearchParams().id);
  return (
    <Screen title={t('dreams.detailTitle')}>
      <Loaded result={result}>{(dream) => <DreamDetail dream={dream} />}</Loaded>
    </Screen>
  );
}

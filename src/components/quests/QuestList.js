import { useRef, useState } from 'react';
import { View } from 'react-native';
import useHeldRows from '../../hooks/useHeldRows';
import useLocale from '../../hooks/useLocale';
import usePagedQuery from '../../hooks/usePagedQuery';
import { attempt } from '../../services/failures';
import { openForm } from '../../services/navigation';
import { completeQuest, readQuests, reopenQuest } from '../../services/quests';
import AddButton from '../common/AddButton';
import EmptyState from '../common/EmptyState';
import List from '../common/List';
import Loaded from '../common/Loaded';
import SegmentTabs from '../common/SegmentTabs';
import LevelCard from './LevelCard';
import QuestCard from './QuestCard';

const STATUSES = ['active', 'completed'];

export default function QuestList() {
  const { t } = useLocale();
  const [chosenStatus, setChosenStatus] = useState('active');
  const [awardCount, setAwardCount] = useState(0);
  const result = usePagedQuery(readQuests, chosenStatus);
  const [rows, holdRows] = useHeldRows(result.data?.rows, result.data?.status);

  const list = useRef(null);

  function showNewest() {
    setChosenStatus('active');
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }
  const add = () => openForm('quest', {}, showNewest);

  async function changeStatus({ id, status }) {
    holdRows();
    if (status === 'completed') await reopenQuest(id);
    else if ((await completeQuest(id)) > 0) setAwardCount((count) => count + 1);
  }

  return (
    <Loaded result={result}>
      {({ status, totalXp }) => (
        <>
          <View className="gap-3 px-4 pb-3">
            <LevelCard totalXp={totalXp} awardCount={awardCount} />
            <SegmentTabs
              options={STATUSES}
              titleOf={(option) => t(`quests.statuses.${option}`)}
              value={status}
              onChange={setChosenStatus}
            />
          </View>
          <List
            key={status}
            ref={list}
            data={rows}
            renderItem={({ item }) => <QuestCard quest={item} onPress={() => attempt(changeStatus(item))} />}
            onEndReached={result.loadMore}
            empty={
              <EmptyState
                icon="trophy-outline"
                text={t(`quests.empty.${status}`)}
                action={status === 'active' && { label: t('quests.addFirst'), onPress: add }}
              />
            }
          />
          <AddButton label={t('quests.add')} onPress={add} />
        </>
      )}
    </Loaded>
  );
}

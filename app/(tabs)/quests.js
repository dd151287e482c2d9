import AddButton from '../../src/components/common/AddButton';
import Screen from '../../src/components/common/Screen';
import QuestList from '../../src/components/quests/QuestList';
import useLocale from '../../src/hooks/useLocale';
import { openForm } from '../../src/services/navigation';

const addQuest = () => openForm('quest');

export default function QuestsRoute() {
  const { t } = useLocale();
  return (
    <Screen isTab title={t('tabs.quests')}>
      <QuestList onAdd={addQuest} />
      <AddButton label={t('quests.add')} onPress={addQuest} />
    </Screen>
  );
}

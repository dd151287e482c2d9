import Screen from '../../src/components/common/Screen';
import QuestList from '../../src/components/quests/QuestList';
import useLocale from '../../src/hooks/useLocale';

export default function QuestsRoute() {
  const { t } = useLocale();
  return (
    <Screen isTab title={t('tabs.quests')}>
      <QuestList />
    </Screen>
  );
}

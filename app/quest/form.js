import EditorScreen from '../../src/components/common/form/EditorScreen';
import QuestForm from '../../src/components/quests/QuestForm';
import { readQuest } from '../../src/services/quests';

export default function QuestFormRoute() {
  return (
    <EditorScreen module="quests" query={readQuest}>
      {(quest) => <QuestForm quest={quest} />}
    </EditorScreen>
  );
}

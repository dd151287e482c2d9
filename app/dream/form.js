import EditorScreen from '../../src/components/common/form/EditorScreen';
import DreamForm from '../../src/components/dreams/DreamForm';
import { readDream } from '../../src/services/dreams';

export default function DreamFormRoute() {
  return (
    <EditorScreen module="dreams" query={readDream}>
      {(dream) => <DreamForm dream={dream} />}
    </EditorScreen>
  );
}

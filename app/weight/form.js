import EditorScreen from '../../src/components/common/form/EditorScreen';
import WeightForm from '../../src/components/dashboard/WeightForm';
import { readWeight } from '../../src/services/weights';

export default function WeightFormRoute() {
  return (
    <EditorScreen module="weight" query={readWeight}>
      {(entry) => <WeightForm entry={entry} />}
    </EditorScreen>
  );
}

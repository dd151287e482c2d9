import EditorScreen from '../../src/components/common/form/EditorScreen';
import TaskForm from '../../src/components/tasks/TaskForm';
import useDayParam from '../../src/hooks/useDayParam';
import { readTask } from '../../src/services/tasks';

export default function TaskFormRoute() {
  const day = useDayParam();
  return (
    <EditorScreen module="tasks" query={readTask}>
      {(task) => <TaskForm task={task} day={day} />}
    </EditorScreen>
  );
}

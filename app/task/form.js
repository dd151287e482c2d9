import EditorScreen from '../../src/components/common/form/EditorScreen';
import TaskForm from '../../src/components/taskForm/TaskForm';
import useDayParam from '../../src/hooks/useDayParam';
import { readTask } from '../../src/services/tasks/saving';

export default function TaskFormRoute() {
  const day = useDayParam();
  return (
    <EditorScreen module="tasks" query={readTask}>
      {(task) => <TaskForm opened={task} day={day} />}
    </EditorScreen>
  );
}

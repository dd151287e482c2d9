import food from './food';
import tasks from './tasks';

export default [...tasks, ...food];

import events from './events';
import food from './food';
import tasks from './tasks';

export default [...tasks, ...food, ...events];

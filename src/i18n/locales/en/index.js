import joinAreas from '../joinAreas';
import calendar from './calendar';
import common from './common';
import goals from './goals';
import health from './health';
import storage from './storage';
import tasks from './tasks';

export default joinAreas([calendar, common, goals, health, storage, tasks]);

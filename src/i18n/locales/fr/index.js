// In these files, \u00a0 is the non-breaking space that French puts before ? ! : % and inside « ».
import joinAreas from '../joinAreas';
import calendar from './calendar';
import common from './common';
import goals from './goals';
import health from './health';
import storage from './storage';
import tasks from './tasks';

export default joinAreas([calendar, common, goals, health, storage, tasks]);

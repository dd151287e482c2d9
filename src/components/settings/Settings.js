import useLiveQuery from '../../hooks/useLiveQuery';
import { readProfile } from '../../services/profile';
import FormBody from '../common/form/FormBody';
import Loaded from '../common/Loaded';
import DataSettings from '../data/DataSettings';
import CalendarSettings from './CalendarSettings';
import DisplaySettings from './DisplaySettings';
import GoalSettings from './GoalSettings';
import ReminderSettings from './ReminderSettings';

/** Everything applies at once, but for the one card that has a Save button. */
export default function Settings() {
  return (
    <Loaded result={useLiveQuery(readProfile)}>
      {(profile) => (
        <FormBody>
          <DisplaySettings profile={profile} />
          <GoalSettings profile={profile} />
          <ReminderSettings profile={profile} />
          <CalendarSettings profile={profile} />
          <DataSettings />
        </FormBody>
      )}
    </Loaded>
  );
}

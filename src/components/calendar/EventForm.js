import { useState } from 'react';
import useForm from '../../hooks/useForm';
import useLocale from '../../hooks/useLocale';
import { deleteEvent, saveEvent } from '../../services/calendar/events';
import { closeForm } from '../../services/navigation';
import { readMoment } from '../../store/moment';
import { LAST_DAY, mondayOf } from '../../utils/days';
import { pick } from '../../utils/records';
import { newEventTimes } from '../../utils/rules/eventDraft';
import { scopesOf } from '../../utils/rules/eventSeries';
import { toClockTimes } from '../../utils/rules/eventTimes';
import askScope from '../common/askScope';
import DeleteButton from '../common/DeleteButton';
import Form from '../common/form/Form';
import tellWhereSaved from '../common/form/tellWhereSaved';
import TextField from '../common/form/TextField';
import Notice from '../common/Notice';
import CalendarField from './CalendarField';
import EventReminderField from './EventReminderField';
import EventTimesFields from './EventTimesFields';
import { titleOf } from './openEvent';

const BLANK = { title: '', recurrence: 'none', until: '', reminderMin: null, deviceCalendarId: null };

function toDraft(event, day) {
  const moment = readMoment();
  if (!event) return { ...BLANK, ...newEventTimes(day, moment) };
  const until = event.until === LAST_DAY ? '' : event.until;
  return { ...pick(event, Object.keys(BLANK)), until, ...toClockTimes(event, moment.zone) };
}

/** `day` is where a new event starts. */
export default function EventForm({ event, day }) {
  const { t } = useLocale();
  const [opened] = useState(event);
  const form = useForm(toDraft(opened, day), (draft) =>
    saveEvent(draft, opened, (scopes) => askScope('save', titleOf(opened, t), scopes)),
  );
  const isCustom = form.draft.recurrence === 'custom';

  function leave(saved) {
    closeForm(saved);
    const dayInView = opened ? toDraft(opened).startDate : day;
    if (mondayOf(saved.startDate) !== mondayOf(dayInView)) {
      tellWhereSaved('/calendar', { date: saved.startDate });
    }
  }

  return (
    <Form form={form} onSave={() => form.submit(leave)}>
      {isCustom && <Notice icon="repeat" text={t('calendar.customRule')} />}
      <TextField label={t('common.title')} autoFocus={!opened} {...form.field('title')} />
      {!isCustom && <EventTimesFields form={form} />}
      <EventReminderField form={form} opened={opened} />
      {!isCustom && (
        <CalendarField savedId={opened?.deviceCalendarId ?? null} {...form.field('deviceCalendarId')} />
      )}
      {opened && (
        <DeleteButton
          name={titleOf(opened, t)}
          message={opened.deviceEventId && t('calendar.deletesOnPhone')}
          scopes={scopesOf(opened)}
          form={form}
          onDelete={(scope) => deleteEvent(opened, scope)}
        />
      )}
    </Form>
  );
}

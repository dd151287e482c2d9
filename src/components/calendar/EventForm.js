import { router } from 'expo-router';
import { useState } from 'react';
import useForm from '../../hooks/useForm';
import useLocale from '../../hooks/useLocale';
import { deleteEvent, saveEvent } from '../../services/events';
import { readMoment } from '../../store/moment';
import { usePhoneCalendar } from '../../store/phoneCalendar';
import { HOUR_MS, hourAfter, mondayOf, timeOfHour } from '../../utils/days';
import { ALL_DAY_START, endAfter, toClockTimes } from '../../utils/rules/eventTimes';
import DeleteButton from '../common/DeleteButton';
import ChoiceField from '../common/form/ChoiceField';
import Form from '../common/form/Form';
import tellWhereSaved from '../common/form/tellWhereSaved';
import TextField from '../common/form/TextField';
import Notice from '../common/Notice';
import ReminderField from '../reminders/ReminderField';
import EventTimesFields from './EventTimesFields';

function toDraft(event, day) {
  const { time, zone } = readMoment();
  if (event) {
    const { title, recurrence, reminderMin, deviceCalendarId } = event;
    return { title, recurrence, reminderMin, deviceCalendarId, ...toClockTimes(event, zone) };
  }
  const start = { startDate: day, startTime: timeOfHour(Math.min(22, hourAfter(time))) };
  const choices = { title: '', recurrence: 'none', reminderMin: null, deviceCalendarId: null, allDay: false };
  return { ...choices, ...start, ...endAfter(start, HOUR_MS) };
}

function CalendarField({ savedId, ...field }) {
  const { t } = useLocale();
  const calendars = usePhoneCalendar((phone) => phone.calendars);
  const writableIds = calendars.filter(({ isWritable }) => isWritable).map(({ id }) => id);
  const titleOf = (id) =>
    calendars.find((calendar) => calendar.id === id)?.title ?? t('calendar.phoneCalendar');
  return (
    <ChoiceField
      label={t('calendar.target')}
      options={[...new Set([null, savedId, ...writableIds])]}
      titleOf={(id) => (id === null ? t('calendar.appOnly') : titleOf(id))}
      {...field}
    />
  );
}

/** `day` is where a new event starts. */
export default function EventForm({ event, day }) {
  const { t } = useLocale();
  const [opened] = useState(event);
  const form = useForm(toDraft(event, day), (draft) => saveEvent(draft, opened));
  const { allDay, startDate, startTime, recurrence } = form.draft;
  const isSeries = Boolean(event) && event.recurrence !== 'none';
  // Writing a rule that the app cannot read would destroy it.
  const isCustom = recurrence === 'custom';

  const startsOn =
    recurrence === 'none' ? { day: startDate, time: allDay ? ALL_DAY_START : startTime } : null;
  const consequences = [isSeries && 'deletesSeries', event?.deviceEventId && 'deletesOnPhone'].filter(
    Boolean,
  );

  const save = () =>
    form.submit(() => {
      router.back();
      const dayInView = opened ? toDraft(opened).startDate : day;
      if (mondayOf(startDate) !== mondayOf(dayInView)) tellWhereSaved('/calendar', { date: startDate });
    });

  return (
    <Form form={form} onSave={save}>
      {isSeries && (
        <Notice icon="repeat" text={t(isCustom ? 'calendar.customRule' : 'calendar.wholeSeries')} />
      )}
      <TextField label={t('common.title')} autoFocus={!event} {...form.field('title')} />
      {!isCustom && <EventTimesFields form={form} />}
      <ReminderField
        kind="event"
        offsets={[0, 5, 10, 15, 30, 60, 1440]}
        hasTime
        remindersIn={() => []}
        silence={startsOn && null}
        {...form.field('reminderMin')}
      />
      {!isCustom && (
        <CalendarField savedId={event?.deviceCalendarId ?? null} {...form.field('deviceCalendarId')} />
      )}
      {event && (
        <DeleteButton
          name={event.title || t('calendar.untitled')}
          message={[...consequences.map((key) => t(`calendar.${key}`)), t('common.cannotUndo')].join(' ')}
          form={form}
          onDelete={() => deleteEvent(event.id)}
        />
      )}
    </Form>
  );
}

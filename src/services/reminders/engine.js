// Decides when a pass runs. Everything that touches the phone's reminders takes its turn in one queue.
import { onChange } from '../../store/changes';
import { write } from '../../store/database';
import { readMoment, refreshMoment, useMoment } from '../../store/moment';
import { currentLocale, usePreferences } from '../../store/preferences';
import { readNow } from '../../utils/clock';
import { createQueue } from '../../utils/queue';
import { SNOOZE_MINUTES } from '../../utils/rules/reminders';
import { Notifier } from '../device/notifier';
import { attempt } from '../failures';
import { recordAnswer } from './log';
import { runPass } from './pass';
import { sourceOf, SOURCES } from './sources';

// Long enough for the screen to draw first, and for a burst of ticks to share one pass.
const PASS_DELAY_MS = 120;
const TEST_DELAY_MS = 3000;

const enqueue = createQueue();
const inTurn = (job, failureKey = 'failures.reminders') => attempt(enqueue(job), failureKey);

let describedIn = null;

async function describeKinds() {
  const { language, t } = currentLocale();
  if (describedIn === language) return;
  await Notifier.describeKinds(
    SOURCES.map(({ kind, buttons = {} }) => ({
      kind,
      name: t(`reminders.kinds.${kind}`),
      buttons: Object.keys(buttons).map((action) => ({
        action,
        label: t(`reminders.buttons.${action}`, { minutes: SNOOZE_MINUTES }),
      })),
    })),
  );
  describedIn = language;
}

const updateReminders = () =>
  inTurn(async () => {
    await describeKinds();
    await runPass();
  });

/** The write of a notification's button, made once however often the phone reports the tap. */
async function pressButton(action, reminder) {
  const source = sourceOf(reminder.kind);
  await write(source.topics, async (db) => {
    const now = readNow();
    if (await recordAnswer(db, reminder, now)) await source.buttons[action](db, reminder, now);
  });
}

/** Keeps the phone's reminders in line with the data, until the returned function is called. */
export function startReminders({ onOpen }) {
  let timer = null;
  function updateSoon() {
    timer ??= setTimeout(() => {
      timer = null;
      updateReminders();
    }, PASS_DELAY_MS);
  }

  async function respond(action, reminder) {
    if (reminder.itemId) {
      if (action !== 'open') await inTurn(() => pressButton(action, reminder), 'failures.save');
      // The tap can arrive before the app knows that it is back, and that the day has changed.
      refreshMoment();
      onOpen(reminder);
    }
    await inTurn(() => Notifier.dismiss(reminder.id));
  }

  const stops = [
    onChange(['foreground', 'profile', ...SOURCES.flatMap(({ topics }) => topics)], updateSoon),
    usePreferences.subscribe(updateSoon),
    useMoment.subscribe((moment, before) => {
      if (moment.zone !== before.zone || moment.today !== before.today) updateSoon();
    }),
    Notifier.listen({ onRing: updateSoon, onResponse: respond }),
  ];
  inTurn(() => Notifier.rearm());
  updateSoon();
  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(timer);
    describedIn = null;
  };
}

export async function allowReminders() {
  // Android shows its prompt only once a channel exists.
  await inTurn(describeKinds);
  if ((await Notifier.permission()) === 'askable') await Notifier.requestPermission();
  await updateReminders();
}

export async function sendTestReminder() {
  const { t } = currentLocale();
  const { now, today } = readMoment();
  await Notifier.schedule({
    id: 'test',
    kind: 'event',
    itemId: '',
    day: today,
    fireAt: now + TEST_DELAY_MS,
    title: t('reminders.test.title'),
    body: t('reminders.test.body'),
  });
}

export const cancelAllReminders = () => inTurn(() => Notifier.cancelAll());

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
import { APP_KIND, appNotification, TEST_ID } from './wording';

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
    [...SOURCES, { kind: APP_KIND }].map(({ kind, buttons = {} }) => ({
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

const updateReminders = (pass = runPass) =>
  inTurn(async () => {
    await describeKinds();
    await pass();
  });

/** The write of a notification's button, made once however often the phone reports the tap. */
async function pressButton(action, reminder) {
  const source = sourceOf(reminder.kind);
  await write(source.topics, async (db) => {
    const moment = readMoment();
    if (await recordAnswer(db, reminder, moment.now)) await source.buttons[action](db, reminder, moment);
  });
}

/** Keeps the phone's reminders in line with the data, until the returned function is called. */
export function startReminders({ onOpen }) {
  // A tick concerns only tasks, so what was worked out for events and sport is used again.
  const known = new Map();
  const outdatedKinds = new Set();
  let timer = null;

  function passOverOutdated() {
    outdatedKinds.forEach((kind) => known.delete(kind));
    outdatedKinds.clear();
    return runPass(known);
  }

  function updateSoon(sources) {
    sources.forEach(({ kind }) => outdatedKinds.add(kind));
    timer ??= setTimeout(() => {
      timer = null;
      updateReminders(passOverOutdated);
    }, PASS_DELAY_MS);
  }
  const updateAllSoon = () => updateSoon(SOURCES);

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
    ...SOURCES.map((source) => onChange(source.topics, () => updateSoon([source]))),
    onChange(['foreground', 'profile'], updateAllSoon),
    usePreferences.subscribe(updateAllSoon),
    useMoment.subscribe((moment, before) => {
      const wasSetBack = moment.now < before.now;
      if (wasSetBack || moment.zone !== before.zone || moment.today !== before.today) updateAllSoon();
    }),
    Notifier.listen({ onRing: updateAllSoon, onResponse: respond }),
  ];
  inTurn(() => Notifier.rearm());
  updateAllSoon();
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

export const sendTestReminder = () => Notifier.schedule(appNotification(TEST_ID, readNow() + TEST_DELAY_MS));

export const cancelAllReminders = () => inTurn(() => Notifier.cancelAll());

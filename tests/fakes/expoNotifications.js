// expo-notifications as its source and docs describe it on each platform. `tray` is the phone's side.
import { Platform } from 'react-native';
import { createPermission } from './permission';

const IS_ANDROID = Platform.OS === 'android';
const IOS_LIMIT = 64;

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const IosAuthorizationStatus = { PROVISIONAL: 3 };

const listeners = { received: new Set(), response: new Set() };
const listen = (set) => (listener) => {
  set.add(listener);
  return { remove: () => set.delete(listener) };
};
let handler = null;
let lastResponse = null;

export const tray = {
  // Android 13 says "denied" before its first prompt.
  permission: createPermission({ unaskedStatus: IS_ANDROID ? 'denied' : 'undetermined' }),

  reset() {
    Object.assign(tray, {
      scheduled: new Map(),
      shown: new Map(),
      rung: [],
      calls: [],
      mostPending: 0,
      channels: {},
      categories: {},
    });
    tray.isFailing = false;
    tray.permission.reset();
    lastResponse = null;
  },

  listenerCount: () => listeners.received.size + listeners.response.size,

  pending: () =>
    [...tray.scheduled.values()]
      .sort((a, b) => a.at - b.at)
      .map(({ request, at }) => ({
        title: request.content.title,
        body: request.content.body,
        at: new Date(at).toISOString(),
      })),

  /** Rings what is due by the current time. */
  async ringDue() {
    if (!IS_ANDROID && tray.scheduled.size > IOS_LIMIT) return;
    for (const [id, { request, at, isArmed }] of tray.scheduled) {
      if (at > Date.now() || !isArmed) continue;
      tray.scheduled.delete(id);
      const isInForeground = listeners.received.size > 0;
      const display = await handler?.handleNotification({ request });
      if (!isInForeground || (display?.shouldShowBanner && (!IS_ANDROID || display.shouldPlaySound))) {
        tray.shown.set(id, { request });
        tray.rung.push({
          title: request.content.title,
          body: request.content.body,
          at: new Date(at).toISOString(),
        });
      }
      listeners.received.forEach((listener) => listener({ request }));
    }
  },

  /** Taps a shown notification, or its button. Returns a function that reports the same tap again. */
  tap(title, buttonTitle) {
    const notification = [...tray.shown.values()].find(({ request }) => request.content.title === title);
    const { identifier, content } = notification.request;
    const button =
      buttonTitle &&
      tray.categories[content.categoryIdentifier].find((action) => action.buttonTitle === buttonTitle);
    // Android leaves a notification in place after a button.
    if (!button || !IS_ANDROID) tray.shown.delete(identifier);

    function report() {
      if (button && !button.options.opensAppToForeground && listeners.response.size === 0) return;
      lastResponse = { notification, actionIdentifier: button?.identifier ?? DEFAULT_ACTION_IDENTIFIER };
      const response = lastResponse;
      listeners.response.forEach((listener) => listener(response));
    }
    report();
    return report;
  },

  /** Switches a kind off or on in Android's settings. */
  mute(kind, isMuted = true) {
    if (IS_ANDROID) tray.channels[kind].importance = AndroidImportance[isMuted ? 'NONE' : 'HIGH'];
  },

  /** Android's force stop: the requests stay listed, but their alarms are gone. */
  forceStop: () => tray.scheduled.forEach((entry) => Object.assign(entry, { isArmed: !IS_ANDROID })),
};
tray.reset();

function call(name) {
  if (tray.isFailing) throw new Error('The notification service is unavailable');
  tray.calls.push(name);
}

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  call('schedule');
  if (trigger.type !== 'date') throw new Error('Only DATE triggers behave the same on both platforms');
  if (IS_ANDROID && !tray.channels[trigger.channelId]) throw new Error(`No channel ${trigger.channelId}`);
  const seconds = Math.floor((trigger.date - Date.now()) / 1000);
  if (!IS_ANDROID && seconds <= 0) throw new Error('The time interval must be greater than 0');
  if (trigger.date <= Date.now()) return identifier;

  const listed = IS_ANDROID ? { type: 'date', value: trigger.date } : { type: 'timeInterval', seconds };
  const request = { identifier, content: JSON.parse(JSON.stringify(content)), trigger: listed };
  tray.scheduled.set(identifier, { request, at: trigger.date, isArmed: true });
  tray.mostPending = Math.max(tray.mostPending, tray.scheduled.size);
  return identifier;
}

export async function cancelScheduledNotificationAsync(identifier) {
  call('cancel');
  tray.scheduled.delete(identifier);
}

export async function requestPermissionsAsync() {
  const canPrompt = !IS_ANDROID || Object.keys(tray.channels).length > 0;
  return canPrompt ? tray.permission.prompt() : tray.permission.read();
}

export const getPermissionsAsync = () => tray.permission.read();
export const getAllScheduledNotificationsAsync = async () =>
  [...tray.scheduled.values()].map(({ request }) => request);
export const cancelAllScheduledNotificationsAsync = async () => tray.scheduled.clear();
export const getPresentedNotificationsAsync = async () => [...tray.shown.values()];
export const dismissNotificationAsync = async (identifier) => void tray.shown.delete(identifier);
export const dismissAllNotificationsAsync = async () => tray.shown.clear();
// Once a channel exists, only the person can change its importance.
export const setNotificationChannelAsync = async (id, { name, importance }) =>
  Object.assign(tray.channels, { [id]: { id, importance, ...tray.channels[id], name } });
export const getNotificationChannelsAsync = async () => Object.values(tray.channels);
export const setNotificationCategoryAsync = async (id, actions) =>
  Object.assign(tray.categories, { [id]: actions });
export const addNotificationReceivedListener = listen(listeners.received);
export const addNotificationResponseReceivedListener = listen(listeners.response);
export const getLastNotificationResponse = () => lastResponse;

export function clearLastNotificationResponse() {
  lastResponse = null;
}

export function setNotificationHandler(next) {
  handler = next;
}

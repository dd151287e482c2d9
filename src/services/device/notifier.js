// The Notifier on phones. A reminder is { id, kind, itemId, day, fireAt, title, body }.
import * as Notifications from 'expo-notifications';
import { readNow } from '../../utils/clock';
import { IS_ANDROID } from '../../utils/platform';
import { toPermission } from './permission';

// iOS rejects a date that has passed by the time it arrives, and Android drops it.
const MIN_LEAD_MS = 2000;

// Without a handler nothing shows in the foreground, and without sound Android shows no banner.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// iOS does not give a request's date back, so the time travels in `data`.
const toReminder = ({ identifier, content }) => ({
  ...content.data,
  id: identifier,
  title: content.title,
  body: content.body,
});

async function permission() {
  const answer = await Notifications.getPermissionsAsync();
  if (answer.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return 'granted';
  return toPermission(answer);
}

async function schedule({ id, title, body, kind, itemId, day, fireAt }) {
  if ((await permission()) !== 'granted' || fireAt <= readNow()) return null;
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, categoryIdentifier: kind, data: { kind, itemId, day, fireAt } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: Math.max(fireAt, readNow() + MIN_LEAD_MS),
      channelId: kind,
    },
  });
}

const pending = async () => (await Notifications.getAllScheduledNotificationsAsync()).map(toReminder);

export const Notifier = {
  permission,
  schedule,
  pending,
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  async requestPermission() {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  shown: async () =>
    (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => toReminder(request)),

  /** Names each kind of reminder and its buttons: [{ kind, name, buttons: [{ action, label }] }]. */
  async describeKinds(kinds) {
    for (const { kind, name, buttons } of kinds) {
      if (IS_ANDROID) {
        const importance = Notifications.AndroidImportance.HIGH;
        await Notifications.setNotificationChannelAsync(kind, { name, importance });
      }
      if (buttons.length === 0) continue;
      // A button that does not open the app is lost when the app is not running.
      const options = { opensAppToForeground: true };
      await Notifications.setNotificationCategoryAsync(
        kind,
        buttons.map(({ action, label }) => ({ identifier: action, buttonTitle: label, options })),
      );
    }
  },

  /** The kinds whose channel is switched off in Android's settings, which the permission does not tell. */
  async mutedKinds() {
    const channels = IS_ANDROID ? await Notifications.getNotificationChannelsAsync() : [];
    return channels
      .filter(({ importance }) => importance === Notifications.AndroidImportance.NONE)
      .map(({ id }) => id);
  },

  /** A force stop cancels Android's alarms but leaves them listed as pending, so a launch sets them again. */
  async rearm() {
    if (!IS_ANDROID) return;
    for (const reminder of await pending()) await schedule(reminder);
  },

  /** `onResponse` gets 'open' or a button's action, starting with the tap that launched the app, if any. */
  listen({ onRing, onResponse }) {
    function respond({ actionIdentifier, notification }) {
      Notifications.clearLastNotificationResponse();
      const action = actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER ? 'open' : actionIdentifier;
      onResponse(action, toReminder(notification.request));
    }
    const subscriptions = [
      Notifications.addNotificationReceivedListener(() => onRing()),
      Notifications.addNotificationResponseReceivedListener(respond),
    ];
    const launchingTap = Notifications.getLastNotificationResponse();
    if (launchingTap) respond(launchingTap);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};

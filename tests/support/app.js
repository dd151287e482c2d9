// Drives the real routes as a person would, by role and name.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, BackHandler, Platform } from 'react-native';
import { shelf } from '../fakes/expoFiles';
import { tray } from '../fakes/expoNotifications';
import { unstyledClassNames } from './classNames';
import { spokenName } from './names';
import { endProcess } from './process';

export { screen };

/** Lets timers, queries and the reminder pass run. */
export async function settle(ms = 200) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(ms));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export const appStateListeners = new Set();
const backListeners = new Set();

const listenIn = (listeners) => (_event, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

/** Mounts the root in the running process. */
export async function mount(url = '/') {
  AppState.addEventListener.mockImplementation(listenIn(appStateListeners));
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation(listenIn(backListeners));
  renderRouter('./app', { initialUrl: url });
  await settle();
  expect(unstyledClassNames()).toEqual([]);
}

export async function launch({ url, isOnboarded = true } = {}) {
  if (isOnboarded) await AsyncStorage.setItem('onboarded', 'true');
  endProcess();
  await mount(url);
}

/** Android's Back. Resolves to false if nothing took it, which leaves the app. */
export async function pressSystemBack() {
  const wasTaken = await act(async () => [...backListeners].toReversed().some((listener) => listener()));
  await settle();
  return wasTaken;
}

export const quit = () => screen.unmount();

export async function restart(options) {
  quit();
  await launch({ isOnboarded: false, ...options });
}

/** Moves the clock, and lets the phone ring what falls due. */
export async function travelTo(instant) {
  jest.setSystemTime(new Date(instant));
  await act(() => tray.ringDue());
  await settle();
}

export async function resume() {
  await act(async () => appStateListeners.forEach((listener) => listener('active')));
  await settle();
}

export const get = (role, name) => screen.getByRole(role, { name: spokenName(name) });

export const query = (role, name) => screen.queryByRole(role, { name: spokenName(name) });

export const namesOf = (role, name = /./) =>
  screen
    .queryAllByRole(role, { name: spokenName(name) })
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);

export async function press(name, role = 'button') {
  fireEvent.press(get(role, name));
  await settle();
  expect(unstyledClassNames()).toEqual([]);
}

export const choose = (name) => press(name, 'radio');
export const tick = (name) => press(name, 'checkbox');
export const openTab = (name) => press(name, 'tab');

/** Types into the last field with this label, which in a list of rows is the newest. */
export function type(label, text) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
}

export async function pick(buttonName, value) {
  await press(buttonName);
  await pickValue(value);
}

/** Picks a YYYY-MM-DD day or an HH:mm time in the platform's open picker. */
export async function pickValue(value) {
  const date = new Date(value.includes(':') ? `2027-01-06T${value}Z` : `${value}T00:00Z`);
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  expect(picker.timeZoneName).toBe('UTC');
  await act(async () => picker.onValueChange({}, date));
  await (Platform.OS === 'android' ? settle() : press(/^(Done|OK)$/));
}

export const dayPercent = () => get('progressbar', 'Day progress').props['aria-valuenow'];

export async function addTask(title, { date, time, reminder } = {}) {
  await press('Add task');
  type('Title', title);
  if (date) await pick('Date', date);
  if (time) await pick('Time', time);
  if (reminder) await choose(reminder);
  await press('Save');
}

export async function chooseOption(title, option) {
  await press(`Options for ${title}`);
  await press(option);
}

export async function saveFor(scope) {
  await press('Save');
  await press(scope);
}

export async function restoreFrom(text, answer = 'Restore') {
  shelf.offer(text);
  await press('Restore a backup');
  await press(answer);
}

export async function deleteAllData() {
  for (const button of ['Delete all data', 'Delete', 'Delete']) await press(button);
}

export const testOnAndroid = (...args) => Platform.OS === 'android' && test(...args);

/** Taps a shown notification, or its button. Resolves to a function that reports the same tap again. */
export async function tapNotification(title, button) {
  const reportAgain = await act(async () => tray.tap(title, button));
  await settle();
  return reportAgain;
}

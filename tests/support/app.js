// Drives the real routes as a person would, by role and name.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';
import { tray } from '../fakes/expoNotifications';
import { resetStores } from '../fakes/zustand';
import { spokenName } from './names';

export { screen };

/** Lets timers, queries and the reminder pass run. */
export async function settle(ms = 200) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(ms));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

const appStateListeners = new Set();

export async function launch({ url = '/', isOnboarded = true } = {}) {
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  if (isOnboarded) await AsyncStorage.setItem('onboarded', 'true');
  resetStores();
  renderRouter('./app', { initialUrl: url });
  await settle();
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
  screen.queryAllByRole(role, { name: spokenName(name) }).map((element) => element.props.accessibilityLabel);

export async function press(name, role = 'button') {
  fireEvent.press(get(role, name));
  await settle();
}

export const choose = (name) => press(name, 'radio');
export const tick = (name) => press(name, 'checkbox');
export const openTab = (name) => press(name, 'tab');

/** Types into the last field with this label, which in a list of rows is the newest. */
export function type(label, text) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
}

/** Opens the platform's picker from a button, and picks a YYYY-MM-DD day or an HH:mm time. */
export async function pick(buttonName, value) {
  await press(buttonName);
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

// A saved tick shows in the very next frame, without waiting for its whole day to be read again.
// It is filed under the row as it was read, so it lapses when a newer reading replaces that row.
import { create } from 'zustand';

const useSavedTicks = create(() => ({ ticks: new WeakMap() }));

export const noteSavedTick = (task, done) =>
  useSavedTicks.setState(({ ticks }) => ({ ticks: ticks.set(task, done) }));

export const useIsDone = (task) => useSavedTicks(({ ticks }) => ticks.get(task) ?? task.done);

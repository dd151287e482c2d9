// The current day, clock time and zone, for screens to follow.
import { create } from 'zustand';
import { readNow, readZone } from '../utils/clock';
import { MINUTE_MS } from '../utils/days';
import { clockAt } from '../utils/zones';

export function readMoment() {
  const now = readNow();
  const zone = readZone();
  const { day, time } = clockAt(now, zone);
  return { now, zone, today: day, time };
}

export const useMoment = create(readMoment);

export const refreshMoment = () => useMoment.setState(readMoment());

/** Refreshes on each new minute, until the returned function is called. */
export function followMinutes() {
  let timer;
  function tick() {
    refreshMoment();
    timer = setTimeout(tick, MINUTE_MS - (readNow() % MINUTE_MS));
  }
  tick();
  return () => clearTimeout(timer);
}

// Clock time to instant and back, in a named zone. Each conversion asks Intl, which is slow on Hermes.
import { DateTime, IANAZone } from 'luxon';
import { asUtcDate, fromUtcDate, MINUTE_MS } from './days';
import { memoize } from './memoize';

export const isZone = memoize((name) => IANAZone.isValidZone(name));

/** A time that the clock skips moves forward; one that comes twice is the first. */
export const instantAt = memoize((day, time, zone) => {
  const reading = DateTime.fromMillis(asUtcDate(day, time).getTime(), { zone: 'utc' });
  const instants = reading.setZone(zone, { keepLocalTime: true }).getPossibleOffsets();
  return Math.min(...instants.map((instant) => instant.toMillis()));
});

export const clockAt = memoize((instant, zone) =>
  fromUtcDate(new Date(instant + IANAZone.create(zone).offset(instant) * MINUTE_MS)),
);

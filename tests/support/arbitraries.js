import * as fc from 'fast-check';
import { addDays, asUtcDate, fromUtcDate } from '../../src/utils/days';

export const anyDay = (first = '2020-01-01', span = 5000) => fc.nat(span).map((days) => addDays(first, days));

export const anyTime = fc
  .nat(1439)
  .map((minutes) => fromUtcDate(new Date(+asUtcDate('2027-01-01') + minutes * 60_000)).time);

export const anyZone = fc.constantFrom(
  'Europe/Paris',
  'America/Toronto',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'America/Santiago',
);

/** One step of a random run: `{ type, ...fields }`. */
export const step = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });

import { minutesOf } from '../days';
import { groupRows } from '../records';
import { clockAt } from '../zones';
import { touches } from './recurrence';

/** Shorter events are drawn this long, which holds one line of text. */
const SHORTEST_DRAWN_MINUTES = 15;

function partOn(day, occurrence, zone) {
  const start = clockAt(occurrence.startsAt, zone);
  const end = clockAt(occurrence.endsAt, zone);
  const startTime = start.day === day ? start.time : '00:00';
  const endTime = end.day === day ? end.time : '24:00';
  const top = minutesOf(startTime);
  return {
    occurrence,
    startTime,
    endTime,
    top,
    bottom: Math.max(minutesOf(endTime), top + SHORTEST_DRAWN_MINUTES),
  };
}

/** Gives each part the first free lane. Parts that overlap, even through others, share the day's width. */
function assignLanes(parts) {
  const groups = [];
  for (const part of parts.sort((a, b) => a.top - b.top || b.bottom - a.bottom)) {
    if (!groups.at(-1)?.laneEnds.some((end) => end > part.top)) groups.push({ laneEnds: [], parts: [] });
    const group = groups.at(-1);
    const free = group.laneEnds.findIndex((end) => end <= part.top);
    const lane = free === -1 ? group.laneEnds.length : free;
    group.laneEnds[lane] = part.bottom;
    group.parts.push({ ...part, lane });
  }
  return groups.flatMap(({ laneEnds, parts: members }) =>
    members.map((part) => ({ ...part, lanes: laneEnds.length, groupTop: members[0].top })),
  );
}

/** One column of the week: its all-day events, and its part of each timed one, placed in minutes. */
export function layOutDay(day, occurrences, zone) {
  const touching = occurrences.filter((occurrence) => touches(occurrence, day, day));
  return {
    day,
    allDay: touching.filter(({ allDay }) => allDay),
    timed: assignLanes(touching.filter(({ allDay }) => !allDay).map((timed) => partOn(day, timed, zone))),
  };
}

/** The `parts` that fit in `mostLanes`, and for each group that does not, a crowd: { top, bottom, count }. */
export function gatherCrowds(timed, mostLanes) {
  const groups = groupRows(
    timed.filter(({ lanes }) => lanes > mostLanes),
    'groupTop',
  );
  return {
    parts: timed.filter(({ lanes }) => lanes <= mostLanes),
    crowds: Array.from(groups, ([top, members]) => ({
      top,
      bottom: Math.max(...members.map(({ bottom }) => bottom)),
      count: members.length,
    })),
  };
}

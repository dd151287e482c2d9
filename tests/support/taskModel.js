// Tasks as a plain list in which every occurrence is written out, to check the stored series against.
import { addDays, dayGap } from '../../src/utils/days';

export const DAYS = Array.from({ length: 14 }, (_, index) => addDays('2027-01-01', index));

const NEVER = '2999-12-31';

export function createModel(today) {
  // A task is { title, time, date, done, order, series }, and a series { every, afterDone, until, title, time }.
  const model = { today, tasks: [], lastOrder: 0 };

  const drop = (isDropped) => (model.tasks = model.tasks.filter((task) => !isDropped(task)));
  const membersOf = (series) => model.tasks.filter((task) => task.series === series);
  const memberOn = (series, date) => membersOf(series).find((task) => task.date === date);
  const occur = (series, date) => {
    const { title, time, order } = series;
    model.tasks.push({ title, time, order, series, date, done: false, isTouched: series.afterDone });
  };

  function openFrom(series, day) {
    if (memberOn(series, day)) openFrom(series, addDays(day, 1));
    else if (day <= series.until) occur(series, day);
  }

  function unroll(series, start) {
    if (series.afterDone) return openFrom(series, start);
    series.dueDays = series.dueDays.concat(
      DAYS.filter((day) => day >= start && dayGap(start, day) % series.every === 0),
    );
    for (const day of DAYS.filter((each) => each >= start)) {
      series.detailsOn[day] = { title: series.title, time: series.time };
    }
    const isFree = (day) => day >= start && !memberOn(series, day) && !series.leftDays.includes(day);
    for (const day of series.dueDays.filter(isFree)) occur(series, day);
  }

  function takeOff(task) {
    drop((other) => other === task);
    task.series?.leftDays.push(task.date);
    if (task.series?.afterDone && !task.done) {
      openFrom(task.series, addDays([task.date, model.today].sort()[1], task.series.every));
    }
  }

  function move(task, { date }) {
    if (task.done || task.date === date) return;
    const { series } = task;
    if (!series) return Object.assign(task, { date, order: ++model.lastOrder });
    const there = memberOn(series, date);
    if (there?.isTouched) return takeOff(task);
    if (there && !task.isTouched) Object.assign(task, { title: there.title, time: there.time });
    drop((other) => other === there);
    const from = task.date;
    const goesBack =
      task.isTouched && date < from && series.dueDays.includes(date) && series.leftDays.includes(date);
    Object.assign(task, { date, isTouched: true });
    if (!goesBack) series.leftDays.push(from);
    else if (series.dueDays.includes(from) && !series.leftDays.includes(from)) {
      occur(series, from);
      Object.assign(memberOn(series, from), series.detailsOn[from]);
      memberOn(series, from).isTouched = series.until !== NEVER && from === series.dueDays.at(-1);
    }
  }

  function untickAfterDone(task) {
    const { series } = task;
    const open = membersOf(series).find((other) => other !== task && !other.done);
    let expected = addDays(task.doneOn, series.every);
    while (![undefined, open].includes(memberOn(series, expected))) expected = addDays(expected, 1);
    if (open?.date === expected && open.title === series.title && open.time === series.time) {
      drop((other) => other === open);
    } else task.series = null;
  }

  const on = (day) =>
    model.tasks
      .filter(({ date }) => date === day)
      .sort((a, b) => (a.time || '99').localeCompare(b.time || '99') || a.order - b.order);

  function isLeftover({ series, date, done }) {
    if (done || date >= model.today) return false;
    if (!series || series.afterDone) return true;
    const days = [...series.dueDays, ...series.leftDays, ...membersOf(series).map((task) => task.date)];
    return !days.some((day) => day > date && day <= model.today);
  }
  const leftovers = () => DAYS.flatMap(on).filter(isLeftover);

  function streak() {
    let count = 0;
    for (const day of DAYS.filter((each) => each <= model.today)) {
      if (on(day).some(({ done }) => done)) count += 1;
      else if (day < model.today && new Date(day).getUTCDay() % 6 !== 0) count = 0;
    }
    return count;
  }

  const actions = {
    add(_task, { title, date, time, repeat }) {
      const order = ++model.lastOrder;
      if (repeat) {
        const days = { start: date, until: NEVER, dueDays: [], leftDays: [], detailsOn: {} };
        unroll({ ...repeat, title, time, order, ...days }, date);
      } else model.tasks.push({ title, date, time, order, done: false, series: null });
    },
    tick(task) {
      Object.assign(task, { done: !task.done, isTouched: true });
      if (task.done) task.doneOn = model.today;
      if (!task.series?.afterDone) return;
      if (task.done) openFrom(task.series, addDays(model.today, task.series.every));
      else untickAfterDone(task);
    },
    editOne: (task, { title, time }) => Object.assign(task, { title, time, isTouched: true }),
    renameLater({ series, date }, { title }) {
      series.title = title;
      for (const [day, details] of Object.entries(series.detailsOn)) if (day >= date) details.title = title;
      for (const task of membersOf(series)) {
        if (!task.done && (series.afterDone || task.date >= date)) task.title = title;
      }
    },
    changeRhythm({ series, date, time }, { title, every }) {
      const isLater = (task) => task.series === series && !task.done && task.date >= date;
      const isLeft = (day) => series.dueDays.includes(day) && dayGap(date, day) % every !== 0;
      drop((task) => isLater(task) && (!task.isTouched || task.date === date || isLeft(task.date)));
      for (const task of model.tasks.filter(isLater)) task.title = title;
      Object.assign(series, { title, time, every, start: date, until: NEVER });
      Object.assign(series, {
        dueDays: series.dueDays.filter((day) => day < date),
        leftDays: series.leftDays.filter((day) => day !== date),
      });
      unroll(series, date);
    },
    stop({ series, date, done }) {
      const eve = [model.today, addDays(date, -1)].sort()[1];
      const kept = (series.afterDone ? series.start : series.dueDays[0]) <= eve ? eve : [eve, date].sort()[1];
      const end = series.afterDone && done ? model.today : kept;
      series.until = [series.until, end].sort()[0];
      series.dueDays = series.dueDays.filter((day) => day <= end);
      drop((task) => task.series === series && !task.done && task.date > end);
      Object.assign(memberOn(series, series.dueDays.at(-1)) ?? {}, { isTouched: true });
    },
    move,
    takeOff,
    moveLeftovers: () => leftovers().forEach((task) => move(task, { date: model.today })),
    jump: (_task, { date }) => (model.today = date),
  };

  return Object.assign(model, { actions, on, leftovers, streak });
}

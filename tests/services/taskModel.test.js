// Random runs of what a person can do, against lists of tasks by day.
import * as fc from 'fast-check';
import {
  deleteTask,
  moveLeftoversToToday,
  moveTask,
  readDay,
  toggleTask,
  undoTaskChanges,
} from '../../src/services/tasks';
import { addDays } from '../../src/utils/days';
import { anyDay, step } from '../support/arbitraries';
import { reinstall } from '../support/process';
import { openDatabase, storeTask, TODAY } from '../support/records';

const DAYS = [-3, -2, -1, 0, 1].map((days) => addDays(TODAY, days));
const date = anyDay(DAYS[0], DAYS.length - 1);
const time = fc.constantFrom('', '', '08:00', '17:30');
const pick = fc.nat();

const STEPS = fc.oneof(
  { weight: 3, arbitrary: step('add', { date, time }) },
  step('edit', { pick, date, time }),
  { weight: 2, arbitrary: step('tick', { pick }) },
  step('move', { pick, date }),
  step('moveLeftovers'),
  step('delete', { pick }),
  step('undo'),
);

function createModel() {
  let tasks = [];
  let lastOrder = 0;
  let undos = [];
  let changes = [];

  const on = (day) =>
    tasks
      .filter((task) => task.date === day)
      .sort((a, b) => (a.time || '99').localeCompare(b.time || '99') || a.order - b.order);
  const leftovers = () =>
    DAYS.filter((day) => day < TODAY)
      .flatMap(on)
      .filter((task) => !task.done);

  function move(task, day) {
    const before = { date: task.date, order: task.order };
    Object.assign(task, { date: day, order: ++lastOrder });
    undos.push(() => task.date === day && Object.assign(task, before));
  }

  const actions = {
    async add(_task, fields) {
      const title = `Task ${lastOrder}`;
      tasks.push({ ...fields, id: await storeTask(title, fields), title, done: false, order: ++lastOrder });
    },
    async edit(task, fields) {
      Object.assign(task, {
        order: task.date === fields.date ? task.order : ++lastOrder,
        title: `${task.title}!`,
        ...fields,
      });
      await storeTask(task.title, fields, task.id);
    },
    async tick(task) {
      task.done = !task.done;
      await toggleTask(task.id);
    },
    async move(task, fields) {
      move(task, fields.date);
      changes.push(...(await moveTask(task.id, fields.date)));
    },
    async moveLeftovers() {
      leftovers().forEach((task) => move(task, TODAY));
      changes.push(...(await moveLeftoversToToday(TODAY)));
    },
    async delete(task) {
      tasks = tasks.filter((other) => other !== task);
      undos.push(() => tasks.push(task));
      changes.push(...(await deleteTask(task.id)));
    },
    async undo() {
      undos.toReversed().forEach((undo) => undo());
      await undoTaskChanges(changes);
      [undos, changes] = [[], []];
    },
  };

  function streak() {
    const days = DAYS.filter((day) => day <= TODAY && on(day).length > 0)
      .map((day) => ({ day, isFinished: on(day).every((task) => task.done) }))
      .filter(({ day, isFinished }) => day < TODAY || isFinished);
    return days.length - 1 - days.findLastIndex(({ isFinished }) => !isFinished);
  }

  return {
    async play({ type, pick: index, ...fields }) {
      if (index === undefined || tasks.length > 0) await actions[type](tasks[index % tasks.length], fields);
    },
    overviewOf: (day) => ({
      tasks: on(day).map(({ id, title, done, time: at }) => ({ id, title, done, time: at || null })),
      leftoverCount: leftovers().length,
      streak: streak(),
    }),
  };
}

test('adds, edits, ticks, moves, deletes and undos match a simple model', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(STEPS, { maxLength: 40, size: 'max' }), async (steps) => {
      await reinstall();
      await openDatabase();
      const model = createModel();
      for (const next of steps) await model.play(next);
      for (const day of DAYS) expect(await readDay(day, TODAY)).toMatchObject(model.overviewOf(day));
    }),
    { numRuns: 150 },
  );
});

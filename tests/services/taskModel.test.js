// Random runs of what a person can do, against a model.
import * as fc from 'fast-check';
import { readDay } from '../../src/services/tasks/days';
import {
  deleteTask,
  moveLeftoversTo,
  moveTask,
  skipOccurrence,
  stopRepeating,
} from '../../src/services/tasks/moving';
import { selectTasks } from '../../src/services/tasks/range';
import { readTask } from '../../src/services/tasks/saving';
import { readStreakBefore } from '../../src/services/tasks/streak';
import { toggleTask } from '../../src/services/tasks/ticking';
import { undoLastStep } from '../../src/services/undo';
import { read } from '../../src/store/database';
import { forgetSteps, useUndoHistory } from '../../src/store/undoHistory';
import { disk } from '../fakes/sqlite';
import { step } from '../support/arbitraries';
import { reinstall } from '../support/process';
import { openDatabase, storeTask, TODAY } from '../support/records';
import { createModel, DAYS } from '../support/taskModel';

const date = fc.constantFrom(...DAYS);
const time = fc.constantFrom('', '', '08:00', '17:30');
const pick = fc.nat();
const repeat = fc.option(
  fc.record({ unit: fc.constant('day'), every: fc.integer({ min: 1, max: 4 }), afterDone: fc.boolean() }),
  { freq: 3 },
);

const UNDOABLE = [
  step('move', { pick, date }),
  step('moveLeftovers'),
  step('takeOff', { pick }),
  step('stop', { pick }),
];
const EDITS = [
  step('editOne', { pick, time }),
  step('renameLater', { pick }),
  step('changeRhythm', { pick }),
];
const STEPS = [
  { weight: 2, arbitrary: step('add', { date, time, repeat }) },
  { weight: 4, arbitrary: step('tick', { pick }) },
  step('jump', { date }),
  ...EDITS,
  ...UNDOABLE,
];

async function editLater({ id, date: day, time: at }, title, changes) {
  const { rule } = await readTask(id);
  await storeTask(title, { date: day, time: at ?? '', repeat: { ...rule, ...changes } }, id, 'later');
}

const SERVICES = {
  add: (_task, { title, ...fields }) => storeTask(title, fields),
  tick: ({ id }) => toggleTask(id),
  editOne: async ({ id, date: day }, { title, time: at }) =>
    storeTask(title, { date: day, time: at, repeat: (await readTask(id)).rule }, id),
  renameLater: (task, { title }) => editLater(task, title),
  changeRhythm: (task, { title, every }) => editLater(task, title, { every, until: '2999-12-31' }),
  move: ({ id }, fields) => moveTask(id, fields.date),
  moveLeftovers: (_task, { today }) => moveLeftoversTo(today),
  takeOff: ({ id, seriesId }) => (seriesId ? skipOccurrence(id) : deleteTask(id)),
  stop: ({ id }) => stopRepeating(id),
  jump: (_task, fields) => jest.setSystemTime(new Date(`${fields.date}T09:00Z`)),
  undo: () => useUndoHistory.getState().steps.length > 0 && undoLastStep(),
};

const allTasks = () => read((db) => selectTasks(db, DAYS[0], DAYS.at(-1)));

/** Plays a step if the screens would offer it, and resolves to the task and the fields that it used. */
async function play({ type, pick: number, ...given }, count) {
  const tasks = await allTasks();
  const task = tasks[number % tasks.length];
  if (number !== undefined && !task) return null;
  const rule = task && (await readTask(task.id)).rule;
  const isOffered = {
    stop: rule,
    renameLater: rule && task.date <= rule.until,
    changeRhythm: rule && !(rule.afterDone && task.done),
  };
  if (type in isOffered && !isOffered[type]) return null;

  const fields = {
    ...given,
    title: `Task ${count}`,
    every: (rule?.every % 4) + 1,
    today: new Date().toISOString().slice(0, 10),
  };
  await SERVICES[type](task, fields);
  return { task, fields };
}

const describeTask = (task) =>
  [task.date, task.time || null, task.title, task.done, Boolean(task.seriesId ?? task.series)].join();

const forAnyRun = (steps, check) =>
  fc.assert(
    fc.asyncProperty(
      ...steps.map((kinds) => fc.array(fc.oneof(...kinds), { maxLength: 30, size: 'max' })),
      async (...runs) => {
        jest.setSystemTime(new Date(`${TODAY}T09:00Z`));
        await reinstall();
        await openDatabase();
        await check(...runs);
      },
    ),
    { numRuns: 100 },
  );

test('tasks, series, edits of both kinds, skips, moves and jumps of the clock match the model', () =>
  forAnyRun([STEPS], async (steps) => {
    const model = createModel(TODAY);
    for (const [count, next] of steps.entries()) {
      const played = await play(next, count);
      if (!played) continue;
      const twin =
        played.task && model.tasks.find((task) => describeTask(task) === describeTask(played.task));
      model.actions[next.type](twin, played.fields);

      const { today } = model;
      const day = await readDay(today, { today });
      expect((await allTasks()).map(describeTask).sort()).toEqual(
        DAYS.flatMap(model.on).map(describeTask).sort(),
      );
      expect(day.tasks.map(({ position }) => position)).toEqual(model.on(today).map(({ order }) => order));
      expect([day.leftoverCount, (await readStreakBefore(today)) + day.todayCounts]).toEqual([
        model.leftovers().length,
        model.streak(),
      ]);
    }
  }));

test('undoing any run of moves, skips, deletes and stops gives back exactly what was stored', () =>
  forAnyRun([STEPS, UNDOABLE], async (steps, undoable) => {
    for (const [count, next] of steps.entries()) await play(next, count);
    forgetSteps();
    const { profile, ...before } = disk.contents();
    for (const next of undoable) await play(next);
    while (useUndoHistory.getState().steps.length > 0) await undoLastStep();
    expect(disk.contents()).toMatchObject(before);
  }));

test('an Undo among other changes never loses a tick, or gives "after it is done" a second open one', () =>
  forAnyRun([[...STEPS, { weight: 3, arbitrary: step('undo') }]], async (steps) => {
    const doneTasks = () => disk.rows('SELECT * FROM tasks WHERE done');
    for (const [count, next] of steps.entries()) {
      const before = next.type === 'undo' ? doneTasks() : [];
      await play(next, count);
      expect(doneTasks()).toEqual(expect.arrayContaining(before));
      expect(
        disk.rows(`SELECT seriesId FROM tasks JOIN seriesParts USING (seriesId)
                   WHERE afterDone AND NOT done GROUP BY seriesId HAVING count(*) > 1`),
      ).toEqual([]);
    }
  }));

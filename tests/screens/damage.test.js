import { disk } from '../fakes/sqlite';
import {
  addTask,
  deleteAllData,
  get,
  launch,
  namesOf,
  openTab,
  press,
  query,
  restart,
  restoreFrom,
  screen,
} from '../support/app';
import { backupText } from '../support/backup';
import { logged } from '../support/logged';
import { storeQuest, storeTask } from '../support/records';

const PAGE_BYTES = 4096;

const cutLastPage = () => disk.damage((bytes) => bytes.slice(0, -PAGE_BYTES));

function spoilPageOf(table) {
  const [{ rootpage }] = disk.rows('SELECT rootpage FROM sqlite_schema WHERE name = ?', [table]);
  disk.damage((bytes) => bytes.fill(255, (rootpage - 1) * PAGE_BYTES, rootpage * PAGE_BYTES));
}

let backup;

beforeEach(async () => {
  await storeTask('Precious');
  await storeQuest('Run', 'easy');
  backup = await backupText();
});

describe.each([
  ['cut short', cutLastPage],
  ['overwritten at its start', () => disk.damage((bytes) => bytes.fill(7, 0, 100))],
])('a file that is %s', (_how, damage) => {
  beforeEach(async () => {
    damage();
    await launch();
    expect(screen.getByText('Your data is damaged')).toBeVisible();
    expect(logged.take()).toMatch(/malformed|not a database/);
  });

  test('is set aside by a restore, which cannot be taken back', async () => {
    await restoreFrom(backup);
    expect(get('checkbox', 'Precious')).toBeVisible();
    await restart({ url: '/settings' });
    expect(query('button', 'Take back the last restore')).toBeNull();
    expect(disk.fileNames()).toEqual(['planner-2.db', 'planner.db']);
  });

  test('is set aside by a fresh start, and stays so through a restore from onboarding', async () => {
    await press('Start afresh');
    await press('Start afresh');
    expect(screen.getByText('Step 1 of 3')).toBeVisible();
    await restoreFrom(backup);
    await addTask('New');
    expect(namesOf('checkbox')).toEqual(['Precious', 'New']);
    expect(disk.fileNames()).toEqual(['planner-3.db', 'planner.db']);
  });

  test('goes with all data', async () => {
    await deleteAllData();
    expect(screen.getByText('Step 1 of 3')).toBeVisible();
  });
});

test('one bad page is named where it is met, and leaves the rest usable and all data deletable', async () => {
  spoilPageOf('quests');
  await launch();
  await addTask('New');
  await openTab('Quests');
  expect(screen.getByText(/Part of your data is damaged/)).toBeVisible();
  expect(logged.take()).toMatch('malformed');
  expect(get('button', 'Restore a backup')).toBeVisible();
  await press('Settings');
  await deleteAllData();
  expect(disk.contents()).toMatchObject({ tasks: [], quests: [] });
});

test('all data is deleted on a disk that takes no write', async () => {
  await launch({ url: '/settings' });
  disk.failWhen((sql) => sql === 'BEGIN');
  await deleteAllData();
  expect(disk.contents()).toEqual({});
  expect(logged.take()).toMatch('disk is full');
  disk.failWhen(null);
  await press('Retry');
  expect(screen.getByText('Step 1 of 3')).toBeVisible();
});

test('what an earlier restore kept can take the place of a damaged file', async () => {
  await launch({ url: '/settings' });
  await restoreFrom(backup);
  cutLastPage();
  await restart();
  expect(logged.take()).toMatch('malformed');
  await press('Take back the last restore');
  await press('Restore');
  expect(get('checkbox', 'Precious')).toBeVisible();
});

import { fireEvent } from '@testing-library/react-native';
import { disk } from '../fakes/sqlite';
import { choose, get, launch, openTab, press, query, screen, settle, type } from '../support/app';

async function launchWithQuest(totalXp) {
  await launch({ url: '/quests' });
  disk.exec(`UPDATE profile SET totalXp = ${totalXp}`);
  await press('Add quest');
  type('Title', 'Run');
  await choose('Medium');
  await press('Save');
}

async function pressIn(tab, button) {
  await openTab(tab);
  await press(button);
  await settle(500);
}

function expectHeader(xp, level) {
  expect(screen.getByText(`${xp} XP`)).toBeVisible();
  expect(screen.getByText(`Level ${level}`)).toBeVisible();
}

test('acceptance 2: at 90 XP a Medium quest gives 115 XP and Level 2, once on a double tap', async () => {
  await launchWithQuest(90);
  fireEvent.press(get('button', 'Complete Run'));
  await settle(100);
  await press('Complete Run');
  expectHeader(115, 2);
  await settle(500);
  expect(query('button', 'Complete Run')).toBeNull();
});

test('completing and reopening ten times never drifts', async () => {
  await launchWithQuest(90);
  for (let round = 0; round < 10; round += 1) {
    await pressIn('Active', 'Complete Run');
    expectHeader(115, 2);
    await pressIn('Completed', 'Reopen Run');
    expectHeader(90, 1);
  }
});

test('reopening never takes the total below 0', async () => {
  await launchWithQuest(0);
  await pressIn('Active', 'Complete Run');
  disk.exec('UPDATE profile SET totalXp = 10');
  await pressIn('Completed', 'Reopen Run');
  expectHeader(0, 1);
});

test('a completed quest keeps its difficulty, and its XP when it is deleted', async () => {
  await launchWithQuest(0);
  await pressIn('Active', 'Complete Run');
  await pressIn('Completed', 'Run');
  expect(get('radio', 'Hard')).toBeDisabled();
  type('Description', 'An edit that is not saved');
  await press('Delete Run');
  await press('Delete');
  expectHeader(25, 1);
  expect(disk.contents().quests).toEqual([]);
});

test('an active quest can be edited, within the length limit', async () => {
  await launchWithQuest(0);
  await press('Run');
  await choose('Hard');
  type('Description', 'x'.repeat(20_001));
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 20,000 characters. This has 20,001.');
  type('Description', 'x'.repeat(20_000));
  await press('Save');
  expect(get('button', 'Run, Hard · 50 XP')).toBeVisible();
});

test('a quest that is added from Completed is shown', async () => {
  await launch({ url: '/quests' });
  await openTab('Completed');
  await press('Add quest');
  type('Title', 'Swim');
  await press('Save');
  expect(get('button', 'Complete Swim')).toBeVisible();
});

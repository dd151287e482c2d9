import { expect, test } from './support/app';
import { manyTasks } from './support/manyTasks';
import { readStoredText } from './support/storedFile';

test('closing the page in a burst of ticks loses none that was shown', async ({ app, page, context }) => {
  await app.openFull('/', manyTasks(10, '2027-01-06'));
  await expect(page.getByRole('checkbox')).toHaveCount(10);
  await page
    .getByRole('checkbox')
    .evaluateAll((rows) => rows.forEach((row, index) => setTimeout(() => row.click(), index * 60)));
  await expect(app.get('checkbox', 'Task 3')).toBeChecked();
  const shown = await page.getByRole('checkbox', { checked: true }).count();
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/');
  await expect(reopened.getByRole('checkbox')).toHaveCount(10);
  expect(await reopened.getByRole('checkbox', { checked: true }).count()).toBeGreaterThanOrEqual(shown);
});

test('a database of release 1.0.0 opens, and a task is then added, ticked and reminded', async ({
  app,
  page,
}) => {
  await app.openFull();
  await app.addTask('New', { Time: '10:04' });
  await app.press('Call the dentist', 'checkbox');
  await expect(app.ring).toHaveAttribute('aria-valuenow', '67');
  await app.press('Settings');
  await expect(page.getByText('Next reminder: New, today at 10:04')).toBeVisible();
  await page.clock.fastForward('04:00');
  await expect.poll(() => page.evaluate(() => window.rung[0]?.title)).toBe('New');
});

test('deleting all data leaves no deleted text in the files', async ({ app, page }) => {
  await app.addTask('Secret rendezvous');
  expect(await readStoredText(page)).toContain('Secret rendezvous');

  await page.goto('/settings');
  await app.press('Delete all data');
  await app.press('Delete');
  await expect(page.getByText('Delete everything for good?')).toBeVisible();
  await app.press('Delete');
  await expect(page.getByText('Step 1 of 3')).toBeVisible();
  expect(await readStoredText(page)).not.toContain('Secret rendezvous');
});

test.describe('when storage fails', () => {
  test.use({ expectedErrors: /Access Handle|version 99|disk is full|Error/ });

  test('a second tab says why it cannot open, and Retry works once the first is closed', async ({
    app,
    page,
    context,
  }) => {
    await app.addTask('Kept');
    const second = await context.newPage();
    await second.goto('/');
    await expect(second.getByText('Already open in another tab')).toBeVisible();
    await page.close();
    await second.getByRole('button', { name: 'Retry' }).click();
    await expect(second.getByRole('checkbox', { name: 'Kept' })).toBeVisible();
  });

  test('a database from a newer version is explained and left whole', async ({ app, page }) => {
    await app.openFull('/', 'PRAGMA user_version = 99;');
    await expect(page.getByText('This app needs an update')).toBeVisible();
    expect(await readStoredText(page)).toContain('Call the dentist');
  });

  test('a full disk is named, changes nothing on screen, and lets all data be deleted', async ({
    app,
    page,
    baseURL,
  }) => {
    await app.openFull('/');
    await expect(app.ring).toBeVisible();
    // The launch's reminder pass must end first: failing halfway, it would leave room in the log for the tick.
    await page.waitForTimeout(2500);
    const session = await page.context().newCDPSession(page);
    await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
    await page.reload();
    await app.press('Call the dentist', 'checkbox');
    await expect(page.getByRole('alert')).toContainText('storage is full');
    await expect(app.get('checkbox', 'Call the dentist')).not.toBeChecked();
    await expect(app.ring).toHaveAttribute('aria-valuenow', '50');

    for (const button of ['Settings', 'Delete all data', 'Delete', 'Delete']) await app.press(button);
    await expect(app.get('heading', 'Settings')).toBeHidden();
    await expect(app.get('button', /^(Retry|Continue)$/)).toBeVisible();
    expect(await readStoredText(page)).not.toContain('Call the dentist');
  });
});

test('an event that was on a phone can be changed here', async ({ app }) => {
  await app.openFull('/calendar');
  await app.press('Trip, Saturday');
  await app.submit({ Title: 'Hike' });
  await expect(app.get('button', 'Hike, Sunday')).toHaveAccessibleName('Hike, Sunday, all day');
});

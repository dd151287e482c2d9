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

  test('a failed write shows an error and leaves the screen unchanged', async ({ app, page }) => {
    await app.openFull(
      '/',
      "CREATE TRIGGER full BEFORE UPDATE OF done ON tasks BEGIN SELECT raise(ABORT, 'disk is full'); END;",
    );
    await app.press('Call the dentist', 'checkbox');
    await expect(page.getByRole('alert')).toContainText('Couldn’t save');
    await expect(app.get('checkbox', 'Call the dentist')).not.toBeChecked();
    await expect(app.ring).toHaveAttribute('aria-valuenow', '50');
  });
});

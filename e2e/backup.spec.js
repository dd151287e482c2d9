import { expect, test } from './support/app';
import { readStoredText } from './support/storedFile';

const cutLastPage = (bytes) => bytes.subarray(0, -4096);

async function deleteAll(app, page) {
  for (const button of ['Delete all data', 'Delete', 'Delete']) await app.press(button);
  await expect(page.getByText('Step 1 of 3')).toBeVisible();
}

test('a backup brings everything back after all data is deleted', async ({ app, page }) => {
  await app.openFull('/settings');
  const file = await app.saveBackup();
  await deleteAll(app, page);
  await app.chooseBackup({ name: 'notes.json', mimeType: 'application/json', buffer: Buffer.from('{}') });
  await expect(page.getByRole('alert')).toContainText('not a backup of this app');

  await app.chooseBackup(file);
  await expect(page.getByRole('dialog')).toContainText('3 tasks, 2 quests');
  await app.press('Restore');
  await expect(app.ring).toHaveAttribute('aria-valuenow', '50');
  await expect(page.locator('html')).toContainClass('dark');
  await page.reload();
  await expect(app.get('checkbox', 'L\'été "chaud" 🎉')).toBeChecked();
});

test('a restore is taken back, and deleting all data removes what was kept', async ({ app, page }) => {
  await app.press('Settings');
  const empty = await app.saveBackup();
  await app.press('Back');
  await app.addTask('Secret rendezvous');
  await app.press('Settings');
  await app.chooseBackup(empty);
  for (const button of ['Restore', 'Take back the last restore', 'Restore']) await app.press(button);
  await expect(app.get('button', 'Return to the restored data')).toBeVisible();
  await app.press('Back');
  await expect(app.get('checkbox', 'Secret rendezvous')).toBeVisible();

  for (const button of ['Settings', 'Return to the restored data', 'Restore']) await app.press(button);
  await expect(app.get('button', 'Take back the last restore')).toBeVisible();
  await deleteAll(app, page);
  expect(await readStoredText(page)).not.toContain('Secret rendezvous');
});

test('the browser is asked to keep the data', async ({ app, page }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.wasAsked = true)));
  await page.reload();
  await expect(app.ring).toBeVisible();
  expect(await page.evaluate(() => window.wasAsked)).toBe(true);
});

test.describe('a file that is cut short', () => {
  test.use({ expectedErrors: /malformed/ });

  test('is set aside by a fresh start, and restores go on working', async ({ app, page }) => {
    await app.addTask('Saved');
    await app.press('Settings');
    const file = await app.saveBackup();
    await app.openFull('/', '', cutLastPage);
    await expect(page.getByText('Your data is damaged')).toBeVisible();
    await app.press('Start afresh');
    await app.press('Start afresh');
    await expect(page.getByText('Step 1 of 3')).toBeVisible();
    await app.chooseBackup(file);
    await app.press('Restore');
    await expect(app.get('checkbox', 'Saved')).toBeVisible();
    expect(await readStoredText(page)).toContain('Call the dentist');

    for (let count = 0; count < 3; count += 1) {
      await page.goto('/settings');
      await app.chooseBackup(file);
      await app.press('Restore');
      await expect(page.getByText('Backup restored')).toBeVisible();
    }
  });

  test('goes with all data', async ({ app, page }) => {
    await app.openFull('/', '', cutLastPage);
    await deleteAll(app, page);
    expect(await readStoredText(page)).not.toContain('Call the dentist');
  });
});

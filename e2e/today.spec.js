import { expect, test } from './support/app';
import { manyTasks } from './support/manyTasks';

const TODAY = '2027-01-06';

for (const [count, width, height] of [
  [9, 390, 844],
  [5, 360, 640],
]) {
  test(`${count} tasks fit at ${width}×${height}, and a tick by the space bar moves none`, async ({
    app,
    page,
  }) => {
    const last = app.get('checkbox', `Task ${count}`);
    await page.setViewportSize({ width, height });
    await app.openFull(
      '/',
      `${manyTasks(count, TODAY)} UPDATE tasks SET time = '18:00', reminderMin = 30 WHERE position < 3;`,
    );
    await expect(last).toBeInViewport({ ratio: 1 });
    const place = await last.boundingBox();
    await app.get('checkbox', 'Task 1').press('Space');
    await expect(page.getByText(`1 of ${count} done`)).toBeVisible();
    expect(await last.boundingBox()).toEqual(place);
  });
}

test('row, ring and strip change in one paint', async ({ app }) => {
  await app.openFull('/', manyTasks(2, TODAY));
  const seen = await app.get('checkbox', 'Task 1').evaluate(
    (row) =>
      new Promise((resolve) => {
        const find = (label) => document.querySelector(`[aria-label^="${label}"]`);
        new MutationObserver(() =>
          resolve([find('Day progress').ariaValueNow, find('Wednesday').ariaLabel]),
        ).observe(row, {
          attributeFilter: ['aria-checked'],
        });
        row.click();
      }),
  );
  expect(seen).toEqual(['50', expect.stringContaining('1 of 2 done')]);
});

test('a scrolled list keeps the ring and the celebration in view', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.openFull('/', manyTasks(12, TODAY));
  for (let number = 1; number <= 12; number += 1) await app.press(`Task ${number}`, 'checkbox');
  await expect(app.ring).toHaveAttribute('aria-valuenow', '100');
  await expect(app.ring).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/^All done/)).toBeInViewport({ ratio: 1 });
});

test('the Today tab goes back to the top', async ({ app }) => {
  await app.openFull('/?task=task-30', manyTasks(30, TODAY));
  await expect(app.get('checkbox', 'Task 30')).toBeInViewport();
  await app.press('Today', 'tab');
  await expect(app.get('button', 'Next day')).toBeInViewport();
});

test('one long word leaves a sheet’s Close button on screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.addTask('w'.repeat(100));
  await app.press(/^Options for/);
  await expect(app.get('button', 'Close')).toBeInViewport({ ratio: 1 });
});

test('the task that a reminder names is brought into view, even the last of 5,000', async ({ app }) => {
  await app.openFull('/?task=task-5000', manyTasks(5000, TODAY));
  await expect(app.get('checkbox', 'Task 5000')).toBeInViewport();
});

test('a new task is brought into view', async ({ app }) => {
  await app.openFull('/', manyTasks(25, TODAY));
  await app.addTask('Newest');
  await expect(app.get('checkbox', 'Newest')).toBeInViewport({ ratio: 1 });
});

test('2,000 leftovers move to today and back', async ({ app, page }) => {
  await app.openFull('/', manyTasks(2000, '2026-12-01'));
  await app.press('Review');
  await app.press('Move all to today');
  await expect(page.getByText('0 of 2,000 done')).toBeVisible();
  await app.press('Undo');
  await expect(page.getByText('2,000 left from earlier days')).toBeVisible();
});

test('the date picker goes to a picked day, and the address keeps it', async ({ app, page }) => {
  await app.press('Choose date');
  await app.field('Date').fill('2028-02-29');
  await expect(page).toHaveURL(/date=2028-02-29/);
  await page.reload();
  await expect(app.get('button', /^Choose date, Tuesday,? 29 February 2028/)).toBeVisible();
});

import { expect, test } from './support/app';

test.beforeEach(async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.press('Calendar', 'tab');
  await app.press('Add event');
});

test('an event outside the hours in view is revealed, with a long word on one line', async ({
  app,
  page,
}) => {
  await app.submit({ Title: 'Anniversaire', 'Start time': '22:00' });
  await expect(app.get('button', 'Anniversaire')).toBeInViewport({ ratio: 1 });
  expect((await page.getByText('Anniversaire').boundingBox()).height).toBeLessThan(20);
  expect((await app.get('group', 'Hours of the week').boundingBox()).height).toBeGreaterThan(6 * 60);
});

test('an event of several days keeps its title in view at any hour', async ({ app, page }) => {
  const title = app.get('button', 'Trip, Thursday').getByText('Trip');
  await app.submit({ Title: 'Trip', 'End date': '2027-01-08' });
  await expect(title).toBeInViewport();
  await app.get('group', 'Hours of the week').hover();
  await page.mouse.wheel(0, 500);
  await expect(page.getByText('23:00')).toBeInViewport();
  await expect(title).toBeInViewport();
});

import {expect, test} from './fixtures';

test.use({viewport: {width: 1280, height: 900}});

test('the panel sets the clock and cuts the service, and the cached times stay', async ({
  page,
  app,
}) => {
  await app.start();
  await page.getByLabel('Clock').fill('2027-02-09T18:00');
  await expect(page.getByText('Day 2 of the fast')).toBeVisible();
  await page.getByLabel('Service').selectOption('unreachable');
  await expect(page.getByLabel('Service')).toHaveValue('unreachable');
  await page.reload();
  await expect(page.getByText(/^Offline · updated/)).toBeVisible();
  await expect(page.getByText('Next · Maghrib 7:29 pm')).toBeVisible();
});

test('the panel’s position proposes a zone, and its heading turns the dial the short way', async ({
  page,
  app,
}) => {
  await app.install();
  await page.getByLabel('Position').fill('4.85, 100.7333');
  await app.press('Use my location', 'Use this zone');
  await expect(app.button(/^Taiping · PRK06/)).toBeVisible();
  await app.press('Qibla');
  await expect(page.getByText('has no compass')).toBeVisible();
  await page.getByLabel('Heading').fill('350');
  await expect(page.getByText('Turn 58° left')).toBeVisible();
  await expect(
    page.getByRole('img', {name: 'Qibla compass'}).locator('> div').last(),
  ).toHaveAttribute('style', /rotate\(10deg\)/);
});

test('200 fast taps on the tasbih outlast a reload', async ({page, app}) => {
  await app.start();
  await app.press('Tasbih');
  await app.button(/^Count/).click({clickCount: 200});
  await page.reload();
  await app.press('Tasbih');
  await expect(app.button('Count: 200 of 33')).toBeVisible();
});

test('a test reminder comes as the browser’s notification', async ({
  page,
  context,
  app,
}) => {
  await context.grantPermissions(['notifications']);
  await app.start();
  await app.press('Prayer Times', 'Reminders', 'Send a test notification');
  await page.getByRole('switch', {name: 'Maghrib'}).click();
  await expect(page.getByText(/^Scheduled until/)).toBeVisible();
  await expect(page.getByText('Notified: Test notification')).toBeVisible();
});

test('twenty taps with overlapping thumbs count twenty', async ({
  page,
  context,
  app,
}) => {
  await app.start();
  await app.press('Tasbih');
  const {x, y} = await app.button(/^Count/).boundingBox();
  const [left, right] = [120, 240].map((across, id) => ({
    id,
    x: x + across,
    y: y + 140,
  }));
  const devtools = await context.newCDPSession(page);
  const strokes = [
    ['touchStart', [left]],
    ['touchStart', [left, right]],
    ['touchEnd', [left]],
    ['touchEnd', [right]],
  ];
  for (const [type, touchPoints] of Array(10).fill(strokes).flat()) {
    await devtools.send('Input.dispatchTouchEvent', {type, touchPoints});
  }
  await expect(app.button('Count: 20 of 33')).toBeVisible();
});

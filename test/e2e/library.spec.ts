import {expect, test} from './fixtures';

test.beforeEach(({app}) => app.start());

test('acceptance 8: a Q&A bookmark is listed, and a swipe removes it', async ({
  page,
  app,
}) => {
  await app.press(
    'Q&A',
    /Who is excused from fasting/,
    'Add bookmark',
    'Back',
    'Back',
  );
  await app.tab('Bookmarks');
  const {y, height} = await app.button(/^Who is excused/).boundingBox();
  await page.mouse.move(300, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(60, y + height / 2, {steps: 12});
  await page.mouse.up();
  await expect(page.getByText('Bookmark deleted')).toBeVisible();
  await expect(page.getByText('No bookmarks yet')).toBeVisible();
  await page.reload();
  await app.tab('Bookmarks');
  await expect(page.getByText('No bookmarks yet')).toBeVisible();
});

test('a book downloads, and opens offline at the page last read', async ({
  page,
  context,
  app,
}) => {
  await app.press('Books', /Daily Prayer/, 'Download', 'Open');
  await page.frameLocator('iframe').locator('canvas').first().waitFor();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 1200);
  await expect(page.getByText('Page 3 of 8')).toBeVisible();
  await app.press('Back');
  await page.reload();
  await app.button('Books').waitFor();
  await context.setOffline(true);
  await app.press('Books', /Daily Prayer/, 'Open');
  await expect(
    page.frameLocator('iframe').locator('canvas').first(),
  ).toBeVisible();
  await expect(page.getByText('Page 3 of 8')).toBeVisible();
});

test('a sign video plays, unless the system asks for less motion', async ({
  page,
  app,
}) => {
  await app.press('Glossary', /^Azan/);
  await expect(page.locator('video')).not.toHaveJSProperty('currentTime', 0);
  await page.emulateMedia({reducedMotion: 'reduce'});
  await page.reload();
  await app.press('Glossary', /^Azan/);
  await expect(app.button('Play')).toBeVisible();
  await expect(page.locator('video')).toHaveJSProperty('paused', true);
});

test('a poster zooms on a double tap', async ({page, app}) => {
  await app.press('Infographics', /Ramadan/);
  const width = async () =>
    (await page.locator('img').last().boundingBox())?.width;
  await expect(async () => {
    await page.mouse.dblclick(195, 420, {delay: 30});
    await expect.poll(width, {timeout: 2000}).toBeGreaterThan(700);
  }).toPass();
});

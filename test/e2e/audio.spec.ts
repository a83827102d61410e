import {expect, test} from './fixtures';

const positionIn = page => () =>
  page.locator('audio').evaluate(audio => audio.currentTime);

test.beforeEach(({app}) => app.start());

test('acceptance 10: a downloaded surah plays offline', async ({
  page,
  context,
  app,
}) => {
  await app.press('Quran', /Al-Fatihah/, 'Download');
  await expect(page.getByText('Downloaded · plays offline')).toBeVisible();
  await page.reload();
  await app.button('Quran').waitFor();
  await context.setOffline(true);
  await app.press('Quran', /Al-Fatihah.*Downloaded/, 'Play');
  await expect.poll(positionIn(page)).toBeGreaterThan(1);
  await expect(page.locator('audio')).toHaveAttribute('src', /^blob:/);
  await expect(page.getByText('In the name of Allah')).toBeVisible();
});

test('a tap on the seek bar moves the recitation', async ({page, app}) => {
  await app.press('Quran', /Al-Fatihah/, 'Play');
  await expect(page.getByRole('slider')).not.toHaveAttribute(
    'aria-valuemax',
    '0',
  );
  await app.press('Pause');
  await page.getByRole('slider').click();
  await expect
    .poll(() =>
      page
        .locator('audio')
        .evaluate(audio => audio.currentTime / audio.duration),
    )
    .toBeCloseTo(0.5, 1);
});

test('reading on moves the mark that "Continue reading" returns to', async ({
  page,
  app,
}) => {
  await app.press('Quran', /Al-Baqarah/);
  await page.getByText('This is the Book').hover();
  await page.mouse.wheel(0, 900);
  const marked = await app
    .button(/^Verse \d+, last read/)
    .getAttribute('aria-label');
  expect(marked).not.toBe('Verse 1, last read');
  await app.press('Back', /^Continue reading/);
  await expect(app.button(marked)).toBeInViewport();
});

test('a radio stream that stalls midway is stopped, and Retry connects afresh', async ({
  page,
  app,
  service,
}) => {
  await app.press('Radio', 'Play');
  await expect.poll(positionIn(page)).toBeGreaterThan(0.5);
  service.setMode('stalled');
  await expect(page.getByText('Stream unavailable').last()).toBeVisible({
    timeout: 60_000,
  });
  service.setMode('normal');
  await app.press('Retry');
  await expect.poll(positionIn(page)).toBeGreaterThan(0.5);
});

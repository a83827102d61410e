import {tourOf} from '../../dev/tour';
import {expect, test} from './fixtures';

test('every screen works on a service with only the required endpoints and fields', async ({
  page,
  app,
  service,
}) => {
  test.slow();
  service.setMode('bare');
  await app.install();
  for (const {name, before, door, sign} of tourOf(page, 'en')) {
    await before?.();
    await door.click();
    if (name === 'Surah') {
      await expect(
        page.getByText('The verses are not published'),
      ).toBeVisible();
      await app.press('Download', 'Play');
      await expect(page.getByText('Downloaded · plays offline')).toBeVisible();
      await expect(page.locator('audio')).not.toHaveJSProperty(
        'currentTime',
        0,
      );
    } else {
      await expect(sign, name).toBeVisible();
      await expect(app.button('Open sheet')).toBeHidden();
    }
  }
});

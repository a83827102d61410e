import {test as base} from '@playwright/test';
import {startStandIn} from '../../dev/service';
import {at} from '../fixtures/timetables';

export {expect} from '@playwright/test';

/** Each test starts on this afternoon, when the fast and the sun both show. */
const TODAY = '2027-02-08';

export const test = base.extend({
  async service({}, provide) {
    const service = await startStandIn({today: TODAY});
    await provide(service);
    await service.close();
  },

  async app({page, service}, provide) {
    const button = name =>
      page.getByRole('button', {name, exact: true}).first();
    const app = {
      button,
      async press(...names) {
        for (const name of names) {
          await button(name).click();
        }
      },
      tab: name => page.getByRole('tab', {name}).click(),
      /** A fresh install, on its first screen. */
      async install(language = 'en') {
        await page.goto(`${process.env.PREVIEW_URL}?service=${service.url}`);
        if (language === 'en') {
          await app.press('English');
        }
      },
      /** Home, in English. */
      async start(town = 'Kuala Lumpur') {
        await app.install();
        await page.getByRole('searchbox').fill(town);
        await app.press(new RegExp(`^${town}`));
      },
    };
    await page.addInitScript(
      clockAhead => {
        sessionStorage['serambi-panel'] ??= JSON.stringify({clockAhead});
      },
      at(`${TODAY} 16:30`) - Date.now(),
    );
    const errors = [];
    page.on('pageerror', error => errors.push(error));
    await provide(app);
    base.expect(errors).toEqual([]);
  },
});

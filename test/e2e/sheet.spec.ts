import AxeBuilder from '@axe-core/playwright';
import {expect, test, type Page} from '@playwright/test';
import {samplePrayerDays} from '../../dev/samples';
import {startStandIn, type StandIn} from '../../dev/service';
import {datesOfMonth} from '../../src/model/calendar';
import {KUALA_LUMPUR, KUCHING, published} from '../server/http/records';

const MARKUP = '<b>Kuala</b> & "Lumpur" &amp; </title><script>print()</script>';
const zones = [
  {...KUALA_LUMPUR, name: MARKUP, state: '<i>WP</i>'},
  {...KUCHING, name: 'Kabong, Roban, Saratok, Nanga Budu, Pusa, '.repeat(7)},
];
// March has 31 days, some of them in Ramadan, which adds a line to the foot.
const prayerDays = zones.flatMap(zone =>
  samplePrayerDays(zone, datesOfMonth('2027-03')),
);

let service: StandIn;
test.beforeAll(async () => {
  service = await startStandIn({published: published({zones, prayerDays})});
});
test.afterAll(() => service.close());

const open = (page: Page, zone: string, language = 'ms') =>
  page.goto(
    `${service.url}/prayer-times/sheet?zone=${zone}&month=2027-03&lang=${language}`,
  );

for (const language of ['ms', 'en']) {
  test(`31 days print on one A4 page in ${language}, under a long name too`, async ({
    page,
  }) => {
    for (const {code} of zones) {
      await open(page, code, language);
      await expect(page.locator('tbody tr')).toHaveCount(31);
      const pdf = (await page.pdf({preferCSSPageSize: true})).toString(
        'latin1',
      );
      const pages = [...pdf.matchAll(/\/MediaBox \[0 0 (\S+) (\S+)\]/g)];
      const points = pages.map(size =>
        size.slice(1).map(side => Math.round(Number(side))),
      );
      expect(points).toEqual([[595, 842]]);
    }
  });
}

test("a zone's name stays text, and the page loads nothing else", async ({
  page,
}) => {
  const requests: string[] = [];
  page.on('request', request => requests.push(request.url()));
  await open(page, 'WLY01');
  await expect(page.getByRole('heading', {level: 2})).toHaveText(MARKUP);
  await expect(page.getByText('Zon WLY01 · <i>WP</i>')).toBeVisible();
  expect(requests).toEqual([page.url()]);
});

test('on a small phone it fits, passes axe, and prints from its button', async ({
  page,
}) => {
  await page.setViewportSize({width: 320, height: 640});
  await open(page, 'SWK12');
  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
  expect((await new AxeBuilder({page}).analyze()).violations).toEqual([]);

  await page.evaluate(
    'void (window.print = () => (document.title = "Printed"))',
  );
  await page.getByRole('button', {name: 'Cetak'}).click();
  await expect(page).toHaveTitle('Printed');
});

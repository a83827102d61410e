import {walk} from '../../dev/tour';
import {expect, test} from './fixtures';

/** What any browser sends, and what caching and seeking need. */
const PLAIN_HEADER =
  /^(accept.*|sec-.*|host|connection|origin|referer|user-agent|range|if-(none-match|range)|cache-control|pragma)$/;
const PLAIN_PARAMETER =
  /^(lang=en|zone=WLY01|month=\d{4}-\d\d|(lat|lon)=\d+\.\d\d?|radius=5800)$/;

test.use({
  geolocation: {latitude: 3.157894, longitude: 101.711637},
  permissions: ['geolocation'],
});
test.describe.configure({timeout: 180_000});

test('a tour of every screen contacts only the service, and tells it nothing of the user', async ({
  page,
  context,
  app,
  service,
}) => {
  const requests = [];
  await context.addCookies([{name: 'visitor', value: '1', url: service.url}]);
  context.on('request', request => requests.push(request));
  await app.install();
  await walk(page, 'en', async name => {
    if (name === 'Radio' || name === 'Surah') {
      await app.press('Play');
      await expect(page.locator('audio')).not.toHaveJSProperty(
        'currentTime',
        0,
      );
    } else if (name === 'Search') {
      await page.getByRole('searchbox').fill('puasa');
    } else if (name === 'Mosques') {
      await expect(
        page.getByText('Searching from your location'),
      ).toBeVisible();
    }
  });

  // The preview's own files stand for the installed app.
  const sent = requests.filter(
    request => !request.url().includes(process.env.PREVIEW_URL),
  );
  const urls = sent.map(request => new URL(request.url()));
  const headers = await Promise.all(sent.map(request => request.allHeaders()));
  expect([...new Set(urls.map(url => url.origin))]).toEqual([service.url]);
  expect(urls.map(url => url.search)).toContain(
    '?lat=3.16&lon=101.71&radius=5800',
  );
  expect(
    urls
      .flatMap(url => url.search.split(/[?&]/))
      .filter(each => each && !PLAIN_PARAMETER.test(each)),
  ).toEqual([]);
  expect(
    headers.flatMap(Object.keys).filter(name => !PLAIN_HEADER.test(name)),
  ).toEqual([]);
});

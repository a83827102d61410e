import type {Locator, Page} from '@playwright/test';
import {en} from '../src/locales/en';
import {ms} from '../src/locales/ms';
import type {Language} from '../src/model/fields';

/** One screen of the app, reached from the one before as a user would. */
export interface Stop {
  name: string;
  /** Leads to the screen that has the door. */
  before?(): Promise<unknown>;
  /** What to press to open it. */
  door: Locator;
  /** What shows once it has its content. */
  sign: Locator;
}

/** Every screen, starting on the first launch. The tests and the benchmark walk it. */
export function tourOf(page: Page, language: Language): Stop[] {
  const words = {ms, en}[language];
  const button = (name: string | RegExp): Locator =>
    page.getByRole('button', {name, exact: true}).first();
  const heading = (name: string): Locator =>
    page.getByRole('heading', {name, exact: true}).first();
  const tab = (name: string): Locator => page.getByRole('tab', {name});
  const firstRow = page.getByTestId('row').getByRole('button').first();
  const back = (times: number) => async (): Promise<void> => {
    for (let step = 0; step < times; step++) {
      await button(words.common.back).click();
    }
  };
  // A second walk finds the book downloaded and the bookmark set.
  const pressIfThere = async (name: string): Promise<unknown> =>
    (await button(name).isVisible()) && button(name).click();
  const tile = (
    name: keyof typeof words.section,
    depth: number,
    sign = firstRow,
  ): Stop => ({
    name,
    before: back(depth),
    door: button(words.section[name]),
    sign,
  });
  const bookmark = button(
    new RegExp(`${words.bookmarks.add}|${words.bookmarks.remove}`),
  );
  const timesCard = button(/^Subuh .* Isyak /);

  return [
    {
      name: 'Home',
      before: () => page.getByRole('searchbox').fill('kuala lumpur'),
      door: button(/^Kuala Lumpur/),
      sign: timesCard,
    },
    {name: 'Day', door: timesCard, sign: button(words.common.share)},
    {
      name: 'ZonePicker',
      before: back(1),
      door: button(/WLY01/),
      sign: firstRow,
    },
    tile('Qibla', 1, page.getByRole('img', {name: words.qibla.dial})),
    tile('Mosques', 1),
    {name: 'Mosque', door: firstRow, sign: button(words.mosques.openInMaps)},
    {
      name: 'TownPicker',
      before: back(1),
      door: button(words.mosques.pickTown),
      sign: page.getByRole('searchbox'),
    },
    tile('Tasbih', 2, heading(words.tasbih.sessions)),
    tile('Books', 1),
    {name: 'Book', door: firstRow, sign: bookmark},
    {
      name: 'Reader',
      before: () => pressIfThere(words.downloads.start),
      door: button(words.common.open),
      sign: page.frameLocator('iframe').locator('canvas').first(),
    },
    tile('Questions', 3),
    {name: 'Answer', door: firstRow, sign: bookmark},
    {
      ...tile('Glossary', 2),
      before: () => pressIfThere(words.bookmarks.add).then(back(2)),
    },
    {name: 'Term', door: firstRow, sign: heading(words.glossary.sign)},
    tile('Supplications', 2),
    {name: 'Supplication', door: firstRow, sign: bookmark},
    tile('Infographics', 2),
    {name: 'Zoom', door: firstRow, sign: page.getByText(words.zoom.hint)},
    tile('Activities', 2),
    {
      name: 'Activity',
      door: firstRow,
      sign: button(words.zoom.enlarge.replace('{{number}}', '1')),
    },
    tile('Apps', 2),
    tile('Surahs', 1),
    {
      name: 'Surah',
      door: firstRow,
      sign: button(words.quran.markVerse.replace('{{verse}}', '1')),
    },
    tile('Radio', 2, button(words.player.play)),
    {
      name: 'Search',
      before: back(1),
      door: button(words.search.title),
      sign: page.getByRole('searchbox'),
    },
    {
      name: 'PrayerTimes',
      before: back(1),
      door: tab(words.section.PrayerTimes),
      sign: button(new RegExp(`^${words.year.today}, `)),
    },
    {name: 'IslamicYear', door: button(words.year.title), sign: firstRow},
    {
      name: 'Reminders',
      before: back(1),
      door: button(words.reminders.title),
      sign: button(words.reminders.test),
    },
    {
      name: 'Bookmarks',
      before: back(1),
      door: tab(words.section.Bookmarks),
      sign: firstRow,
    },
    {
      name: 'Settings',
      door: tab(words.section.Settings),
      sign: heading(words.settings.language),
    },
    {
      name: 'About',
      door: button(new RegExp(words.about.title)),
      sign: heading(words.about.privacy),
    },
  ];
}

/** Walks the tour, pausing on each screen. */
export async function walk(
  page: Page,
  language: Language,
  onScreen: (name: string) => Promise<void>,
): Promise<void> {
  await page.getByRole('searchbox').waitFor();
  await onScreen('Welcome');
  for (const stop of tourOf(page, language)) {
    await stop.before?.();
    await stop.door.click();
    await stop.sign.waitFor();
    await onScreen(stop.name);
  }
}

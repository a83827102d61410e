import AxeBuilder from '@axe-core/playwright';
import {readdirSync} from 'node:fs';
import {walk} from '../../dev/tour';
import {expect, test} from './fixtures';

test.describe.configure({timeout: 360_000});

async function seriousFaults(page) {
  const {violations} = await new AxeBuilder({page}).include('#phone').analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(
      ({id, nodes}) =>
        `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`,
    );
}

/** Controls too small for a thumb, and words that are split or run off the screen. */
const misfits = page =>
  page.locator('#phone').evaluate(phone => {
    const found = [];
    const scrollsSideways = element =>
      element &&
      (getComputedStyle(element).overflowX === 'auto' ||
        scrollsSideways(element.parentElement));
    for (const control of phone.querySelectorAll(
      'button, [role=radio], [role=switch], [role=tab]',
    )) {
      if (
        control.checkVisibility() &&
        Math.min(control.offsetWidth, control.offsetHeight) < 44
      ) {
        found.push(`small: ${control.ariaLabel ?? control.textContent}`);
      }
    }
    const texts = document.createTreeWalker(phone, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const text = texts.currentNode;
      for (const {0: word, index} of text.data.matchAll(/[A-Za-z0-9]+/g)) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const boxes = [...range.getClientRects()];
        if (boxes.some(box => box.top !== boxes[0].top)) {
          found.push(`split: ${word}`);
        } else if (
          boxes[0]?.right > innerWidth &&
          !scrollsSideways(text.parentElement) &&
          !text.parentElement.closest('[aria-hidden=true]')
        ) {
          found.push(`off screen: ${word}`);
        }
      }
    }
    return found;
  });

for (const [language, colorScheme] of [
  ['ms', 'light'],
  ['en', 'dark'],
]) {
  test(`axe finds no serious fault on any screen (${language}, ${colorScheme})`, async ({
    page,
    app,
  }) => {
    const visited = [];
    await page.emulateMedia({colorScheme});
    await app.install(language);
    await walk(page, language, async name => {
      visited.push(`${name}Screen.tsx`);
      expect.soft(await seriousFaults(page), name).toEqual([]);
    });
    expect(visited.sort()).toEqual(readdirSync('src/screens').sort());
  });

  for (const textScale of [1, 1.6]) {
    test(`everything fits at 320 wide with text at ${textScale} (${language})`, async ({
      page,
      app,
    }) => {
      await page.setViewportSize({width: 320, height: 640});
      await page.addInitScript(
        settings => {
          const opening = indexedDB.open('serambi');
          opening.onupgradeneeded = () =>
            opening.result.createObjectStore('rows').put(settings, 'settings');
        },
        JSON.stringify({version: 1, data: {textScale}}),
      );
      await app.install(language);
      await walk(page, language, async name =>
        expect.soft(await misfits(page), name).toEqual([]),
      );
    });
  }
}

test('axe finds no serious fault in a dialog, a toast, the small bar or a failed screen', async ({
  page,
  app,
  service,
}) => {
  const check = async sign => {
    await expect(page.getByText(sign).last()).toBeVisible();
    await expect.poll(() => seriousFaults(page)).toEqual([]);
  };
  await app.start();
  await app.press('Radio', 'Play', 'Back', 'Tasbih', /^Count/, 'Save', 'Save');
  await check('Enter a label');
  await app.press('Cancel', 'Reset');
  await check('The count was reset');
  service.setMode('slow');
  await app.press('Back', 'Books');
  await check('Books');
  service.setMode('failing');
  await check('Could not load');
});

test('at the largest text, the month table scrolls sideways past its pinned dates', async ({
  page,
  app,
}) => {
  await app.start();
  await app.tab('Settings');
  await app.press(...Array(6).fill('Increase: Text size'));
  await app.tab('Prayer Times');
  const isyak = page.getByText('Isyak', {exact: true}).last();
  await expect(isyak).not.toBeInViewport();
  await page.mouse.move(250, 400);
  await page.mouse.wheel(600, 0);
  await expect(isyak).toBeInViewport({ratio: 0.9});
  await expect(page.getByText('Date', {exact: true})).toBeInViewport();
  expect(
    (await page.getByText(/^15 (Mon|Tue|Wed|Thu|Fri|Sat|Sun)$/).boundingBox())
      .x,
  ).toBe(8);
});

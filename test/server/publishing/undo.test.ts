import fc from 'fast-check';
import {setUpEditor} from '../../support/database';
import {
  answer,
  daysOf,
  JOHOR_BAHRU,
  KUALA_LUMPUR,
  withLaterMaghrib,
} from './records';

const editor = setUpEditor();
const answers = async () => (await editor.published()).content.qa;

test('history says who published what, and when in Malaysia', async () => {
  await editor.imports('qa', [answer('a')], '--by Aminah');
  await editor.imports('qa', [answer('a')], '--by Nobody');
  editor.now += 3_600_000;
  await editor.does('withdraw qa a --by Hassan');
  expect((await editor.does('history')).split(/\s*\n\s*/)).toEqual([
    '1    2027-01-07 10:00 MYT  Aminah  import qa qa.json',
    'qa: 1 added, 0 changed',
    '2    2027-01-07 11:00 MYT  Hassan  withdraw qa a',
    'qa: 1 removed',
  ]);
});

test('withdraw takes both languages, or only the English', async () => {
  await editor.imports('qa', [answer('a'), answer('b')]);
  await editor.imports('qa', [answer('a'), answer('b')], '--lang en');
  await editor.does('withdraw qa a');
  await editor.does('withdraw qa b --lang en');
  expect(await answers()).toMatchObject({ms: [{id: 'b'}], en: []});
  expect(await editor.isRefused('withdraw qa b a')).toContain(
    '"a" is not published',
  );
});

test('reverting any run of publications, newest first, passes back through each state', async () => {
  const steps = fc.sample(
    fc.tuple(fc.shuffledSubarray([...'abcd'], {minLength: 1}), fc.nat(3)),
    {seed: 1448, numRuns: 25},
  );
  const states = [];
  for (const [ids, version] of steps) {
    const before = await answers();
    const records = ids.map(id => answer(id, {answer: `Versi ${version}`}));
    const {text} = await editor.run(
      version === 0
        ? `withdraw qa ${ids[0]}`
        : await editor.importOf('qa', records),
    );
    if (text.includes('Published as')) {
      states.push(before);
    }
  }
  expect(states.length).toBeGreaterThan(15);
  for (let id = states.length; id > 0; id--) {
    await editor.does(`revert ${id}`);
    expect(await answers()).toEqual(states[id - 1]);
  }
});

test('revert leaves later work alone, and never loses it', async () => {
  await editor.imports('qa', [answer('a')]);
  await editor.imports('qa', [answer('b')]);
  await editor.imports('qa', [answer('b', {answer: 'Dipinda.'})]);
  await editor.does('revert 1');
  expect((await answers()).ms).toMatchObject([{id: 'b', answer: 'Dipinda.'}]);
  expect(await editor.does('revert 1')).toMatch(/^Nothing changed/);
  expect(await editor.isRefused('revert 2')).toContain(
    'Revert publication 3 first',
  );
  expect(await editor.isRefused('revert 99')).toContain(
    'There is no publication 99',
  );
  await editor.does('revert 4');
  expect((await answers()).ms).toMatchObject([{id: 'a'}, {id: 'b'}]);
});

test('revert leaves nothing without what it belongs to', async () => {
  await editor.imports('zones', [KUALA_LUMPUR]);
  await editor.imports('towns', 'zone,town,lat,lon\nWLY01,Cheras,3.1,101.7');
  await editor.imports('qa', [answer('a')]);
  await editor.imports('qa', [answer('a')], '--lang en');
  expect(await editor.isRefused('revert 1')).toContain(
    'without their zone: Cheras',
  );
  expect(await editor.isRefused('revert 3')).toContain('without the Malay: a');
  await editor.does('withdraw towns cheras');
  await editor.does('revert 1');
});

describe('recalled months', () => {
  const days = daysOf(KUALA_LUMPUR, '2027-01-31', '2027-02-01');
  const recalled = async () =>
    (await editor.published()).recalledMonths.map(
      each => `${each.zoneCode} ${each.month}`,
    );

  beforeEach(async () => {
    await editor.imports('zones', [KUALA_LUMPUR, JOHOR_BAHRU]);
    await editor.imports('prayer-times', days);
    await editor.imports('prayer-times', daysOf(JOHOR_BAHRU, '2027-02-01'));
  });

  test('are those of a reverted import, until they are published again', async () => {
    await editor.does('revert 2');
    expect(await recalled()).toEqual(['WLY01 2027-01', 'WLY01 2027-02']);
    await editor.imports('prayer-times', days.slice(1));
    expect(await recalled()).toEqual(['WLY01 2027-01']);
  });

  test('are not those of a reverted correction', async () => {
    await editor.imports('prayer-times', withLaterMaghrib(days, 1));
    await editor.does('revert 4');
    expect(await recalled()).toEqual([]);
    expect((await editor.published()).prayerDays.slice(0, 2)).toEqual(days);
  });

  test('can be named, for one zone or all', async () => {
    expect(await editor.isRefused('recall WLY01,JHR02 2027-01')).toContain(
      'No times are published for JHR02',
    );
    await editor.does('recall wly01 1/2027');
    expect(await recalled()).toEqual(['WLY01 2027-01']);
    await editor.does('recall all 2027-02');
    expect(await recalled()).toEqual([
      'JHR02 2027-02',
      'WLY01 2027-01',
      'WLY01 2027-02',
    ]);
  });
});

import {setUpEditor} from '../../support/database';
import {
  answer,
  daysOf,
  JOHOR_BAHRU,
  KUALA_LUMPUR,
  OLD_KUCHING,
  SIBU,
  withHijri,
} from './records';

const editor = setUpEditor();

test('fails with nothing published', async () => {
  expect(await editor.isRefused('status')).toBe(
    'FAILED: no zones are published.',
  );
});

test('fails until every zone has the next 30 days, and warns until it has 60', async () => {
  await editor.imports('zones', [KUALA_LUMPUR]);
  await editor.imports(
    'prayer-times',
    daysOf(KUALA_LUMPUR, '2027-01-07', '2027-02-04'),
  );
  expect(await editor.isRefused('status')).toContain(
    'next 30 days:\n  2027-02-05: WLY01',
  );

  await editor.imports('prayer-times', daysOf(KUALA_LUMPUR, '2027-02-05'));
  expect(await editor.does('status')).toContain(
    'within 60 days:\n  the last day is 2027-02-05: WLY01',
  );

  await editor.imports(
    'prayer-times',
    daysOf(KUALA_LUMPUR, '2027-02-06', '2027-03-09'),
  );
  expect(await editor.does('status')).toMatch(/^OK/);
});

test('lists gaps, disputed Hijri dates and missing English, without failing', async () => {
  await editor.imports('zones', [KUALA_LUMPUR, JOHOR_BAHRU]);
  const months = (zone: typeof SIBU, lengths: number[]) =>
    withHijri(daysOf(zone, '2027-01-01', '2027-03-31'), 8, lengths);
  await editor.imports('prayer-times', [
    ...months(KUALA_LUMPUR, [30, 30, 30]).filter(
      day => day.date !== '2027-02-20',
    ),
    ...months(JOHOR_BAHRU, [30, 30, 29, 1]),
  ]);
  await editor.imports('qa', [answer('a'), answer('b'), answer('c')]);
  await editor.imports(
    'qa',
    [answer('a'), answer('b', {answer: ''})],
    '--lang en',
  );
  const report = await editor.does('status');
  expect(report).toContain('Gaps:\n  2027-02-20: WLY01');
  expect(report).toContain('hijri-month:\n  2027-03-31');
  expect(report).toContain('Missing English:\n  qa: 2 of 3 (b, c)');
});

test('asks each life of a code for its own days only', async () => {
  editor.now = Date.parse('2026-12-20');
  await editor.imports('zones', [OLD_KUCHING, SIBU]);
  await editor.imports(
    'prayer-times',
    daysOf(OLD_KUCHING, '2026-12-20', '2026-12-31'),
  );
  expect(await editor.isRefused('status')).toContain(
    '2027-01-01 to 2027-01-18: SWK08',
  );
  await editor.imports(
    'prayer-times',
    daysOf(SIBU, '2027-01-01', '2027-03-31'),
  );
  expect(await editor.does('status')).toMatch(/^OK/);
});

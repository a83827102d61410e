import {unzipSync, zipSync} from 'fflate';
import writeWorkbook from 'write-excel-file/universal';
import {setUpEditor} from '../../support/database';
import {KUALA_LUMPUR} from './records';

const editor = setUpEditor();

describe('a workbook', () => {
  const HEADINGS = [
    'Tarikh',
    'Hijrah',
    'Imsak',
    'Waktu Subuh',
    'Syuruk',
    'Zuhur',
    'Asar',
    'Maghrib',
    'Isyak',
  ];
  const TIMES = [357, 367, 440, 802, 1005, 1159, 1234].map(minutes => ({
    value: minutes / 1440,
    format: 'h:mm AM/PM',
  }));
  const dateCell = (date: string) => ({
    value: new Date(date),
    format: 'dd/mm/yyyy',
  });
  const bytesOf = async (workbook: {toBlob(): Promise<Blob>}) =>
    Buffer.from(await (await workbook.toBlob()).arrayBuffer());
  const IMPORT = 'import prayer-times jadual.xlsx --zone WLY01';

  beforeEach(() => editor.imports('zones', [KUALA_LUMPUR]));

  test("gives every sheet's dates and times, as Excel keeps them", async () => {
    const sheets = [
      {sheet: 'Nota', data: [['Disemak oleh unit falak']]},
      {
        sheet: 'A',
        data: [
          ['Jadual 2027'],
          [],
          HEADINGS,
          [dateCell('2027-01-07'), '28 Rejab 1448', ...TIMES],
        ],
      },
      {sheet: 'B', data: [HEADINGS, ['8/1/2027', '29 Rejab 1448', ...TIMES]]},
    ];
    await editor.write('jadual.xlsx', await bytesOf(writeWorkbook(sheets)));
    expect(await editor.does(IMPORT)).toContain('Left out jadual.xlsx (Nota)');
    expect((await editor.published()).prayerDays).toMatchObject([
      {date: '2027-01-07', hijri: '1448-07-28', subuh: '06:07', zohor: '13:22'},
      {
        date: '2027-01-08',
        hijri: '1448-07-29',
        maghrib: '19:19',
        isyak: '20:34',
      },
    ]);
  });

  test('with a broken formula is refused, even in an optional column', async () => {
    const data = [
      [...HEADINGS, 'Dhuha'],
      ['7/1/2027', '28 Rejab 1448', ...TIMES, 1],
    ];
    const parts = unzipSync(await bytesOf(writeWorkbook(data)));
    const sheet = 'xl/worksheets/sheet1.xml';
    parts[sheet] = Buffer.from(
      String(Buffer.from(parts[sheet])).replace(
        /<c r="J2".*?<\/c>/,
        '<c r="J2" t="e"><v>#REF!</v></c>',
      ),
    );
    await editor.write('jadual.xlsx', Buffer.from(zipSync(parts)));
    expect(await editor.isRefused(IMPORT)).toMatch(
      /row 2, column Dhuha: .#REF!. is what a broken formula shows/,
    );
  });

  test('from LibreOffice gives the Hijri date that was typed', async () => {
    // What LibreOffice stores for 1448-07-28.
    const hijri = {value: -164_870, format: 'yyyy-mm-dd'};
    const data = [HEADINGS, ['7/1/2027', hijri, ...TIMES]];
    const parts = unzipSync(await bytesOf(writeWorkbook(data)));
    parts['docProps/app.xml'] = Buffer.from(
      '<Properties><Application>LibreOffice</Application></Properties>',
    );
    await editor.write('jadual.xlsx', Buffer.from(zipSync(parts)));
    await editor.does(IMPORT);
    expect((await editor.published()).prayerDays).toMatchObject([
      {date: '2027-01-07', hijri: '1448-07-28'},
    ]);
  });

  test('that made a Gregorian date of a Hijri one is refused, by its own row number', async () => {
    const data = [
      [],
      HEADINGS,
      [],
      ['7/1/2027', dateCell('1448-08-06'), ...TIMES],
    ];
    await editor.write('jadual.xlsx', await bytesOf(writeWorkbook(data)));
    expect(await editor.isRefused(IMPORT)).toMatch(
      /row 4, column Hijrah: .* took for a Gregorian one/,
    );
  });
});

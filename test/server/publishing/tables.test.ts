import {truncate} from 'node:fs/promises';
import path from 'node:path';
import {unzipSync, zipSync} from 'fflate';
import writeWorkbook from 'write-excel-file/universal';
import {setUpEditor} from '../../support/database';
import {KUALA_LUMPUR} from './records';

const editor = setUpEditor();
const MOSQUES = [
  {id: '007', name: 'Masjid Jamek, Kampung Baru', lat: 3.164, lon: 101.703},
  {id: 'b', name: 'Surau "An-Nur"', lat: 3.2, lon: 101.7},
];

test.each([
  [
    'semicolons and decimal commas',
    'id;name;lat;lon\n007;Masjid Jamek, Kampung Baru;3,164;101,703\nb;Surau "An-Nur";3,2;101,7',
  ],
  [
    'a BOM, CRLF, a title and empty rows',
    '\uFEFFSenarai masjid; 2027; draf\r\n\r\nid,name,lat,lon\r\n007,"Masjid Jamek, Kampung Baru",3.164,101.703\r\n,,,\r\nb,"Surau ""An-Nur""",3.2,101.7\r\n',
  ],
  [
    'tabs, and Malay headings in any case and order, repeated',
    'LONGITUD\t Latitud \tNama Masjid\tID\n101.703\t3.164\tMasjid Jamek, Kampung Baru\t007\nLONGITUD\t Latitud \tNama Masjid\tID\n101.7\t3.2\t Surau "An-Nur" \tb',
  ],
])('CSV with %s', async (_name, text) => {
  await editor.imports('mosques', text);
  expect((await editor.published()).mosques).toEqual(MOSQUES);
});

test.each([
  ['a.csv', 'id,name,lat\na,A,3', 'it has no column for lon'],
  [
    'a.csv',
    'id,name,nama,lat,lon\na,A,B,3,101',
    '"name" and "nama" both mean name',
  ],
  [
    'a.csv',
    'id,lat,lon,name\na,3,101,Masjid, Ipoh',
    'row 2: it has more cells than there are headings',
  ],
  [
    'a.csv',
    'id,name,lat,lon\na,"Masjid,3,101\nb,B,3,101',
    'row 2 has a quotation mark',
  ],
  [
    'a.csv',
    'Tajuk\n\nid,name,Latitud,lon\n\na,A,,101',
    'a.csv, row 5, column Latitud: it must not be empty',
  ],
  ['a.csv', '', 'it has no column for id, name, lat, lon'],
  [
    'a.csv',
    Buffer.from('id,name,lat,lon\na,Caf\xe9,3,101', 'latin1'),
    'not UTF-8',
  ],
  ['a.json', '[{"id": "a",}]', 'not valid JSON'],
  ['a.json', 'null', 'a list of records'],
  [
    'a.json',
    '[{"name": {"ms": "A"}}]',
    'row 1 must be a record of plain values',
  ],
  ['a.xlsx', 'id,name', 'does not open as a workbook'],
  ['a.xls', '', 'save it as .xlsx'],
])(
  '%s holding %j is refused with the cause',
  async (name, contents, message) => {
    await editor.write(name, contents);
    expect(await editor.isRefused(`import mosques ${name}`)).toContain(message);
  },
);

test('an unknown column is named, since it may be a misspelt one', async () => {
  expect(
    await editor.imports(
      'mosques',
      'Bil,id,name,lat,lon,Alamat\n1,a,A,3,101,Jalan',
    ),
  ).toContain('Left out unknown columns of mosques.csv: "Alamat".');
});

test('a mistake made in many rows is told once, with every row', async () => {
  const rows = Array.from(
    {length: 40},
    (_, at) => `m${at},M,${at === 20 ? 3 : 0},101`,
  );
  const report = await editor.cannotImport(
    'mosques',
    ['id,name,lat,lon', ...rows].join('\n'),
  );
  expect(report).toContain('row 2, column lat');
  expect(report).toContain('Likewise in 38 more rows: 3 to 21, 23 to 41.');
});

test.each([
  ['big.csv', 100],
  ['big.xlsx', 20],
])('%s is refused unread past %d MB', async (name, limit) => {
  await editor.write(name, '');
  await truncate(path.join(editor.folder, name), limit * 1e6 + 1);
  expect(await editor.isRefused(`import mosques ${name}`)).toContain(
    `the limit is ${limit} MB`,
  );
});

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

import {truncate} from 'node:fs/promises';
import path from 'node:path';
import {setUpEditor} from '../../support/database';
import {answer, daysOf, KUALA_LUMPUR} from './records';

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
  [
    'a second title, headings repeated in another language, and a footer',
    'id,name,lat,lon\n007,"Masjid Jamek, Kampung Baru",3.164,101.703\n\nSenarai surau\nID,Nama,Latitud,Longitud\nb,Surau "An-Nur",3.2,101.7\nSumber: JAWI,,,\n,Disemak pada 2027,,',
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
  [
    'a.csv',
    'id,name,lat,lon\na,A,3,101\nname,id,lat,lon\nB,b,3,101',
    'row 3: the headings come again in another order',
  ],
  [
    'a.csv',
    'id,lat,lon,name\na,3,101,Masjid\nKampung Baru',
    'row 3, column name: it must not be empty',
  ],
  [
    'a.csv',
    'id,name,lat,lon\n\n,Masjid Negara,,\na,A,3,101',
    'row 3, column id: it must not be empty',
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

test('a footer is named, since it may be half a record', async () => {
  expect(
    await editor.imports(
      'mosques',
      'id,name,lat,lon\na,A,3,101\n\n,Masjid Negara',
    ),
  ).toContain(
    'Left out mosques.csv, row 4, which is no record: "Masjid Negara".',
  );
});

test('repeated headings are never published as text', async () => {
  await editor.imports(
    'qa',
    'id,question,answer\n1,A?,A\nID,Soalan,Jawapan\n2,B?,B',
  );
  expect((await editor.published()).content.qa.ms).toMatchObject([
    {id: '1'},
    {id: '2'},
  ]);
});

test('a JSON record keeps the fields that it leaves out, whatever its neighbours give', async () => {
  await editor.imports(
    'qa',
    ['a', 'b'].map(id => answer(id)),
  );
  const english = (records: object[]) =>
    editor.imports('qa', records, '--lang en');
  await english(['a', 'b'].map(id => ({id, question: 'Why?', answer: 'So.'})));
  await english([
    {id: 'a', question: 'How?'},
    {id: 'b', answer: null},
  ]);
  expect((await editor.published()).content.qa.en).toEqual([
    {id: 'a', question: 'How?', answer: 'So.'},
    {id: 'b', question: 'Why?'},
  ]);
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

test('month-first dates are refused for that cause alone', async () => {
  await editor.imports('zones', [KUALA_LUMPUR]);
  const days = daysOf(KUALA_LUMPUR, '2027-01-01', '2027-01-13').map(
    (day, at) => ({...day, date: `1/${at + 1}/2027`}),
  );
  expect(await editor.cannotImport('prayer-times', days)).toMatch(
    /row 13, column date: .* month before its day.*: 1 problem/s,
  );
  expect(
    await editor.cannotImport('prayer-times', days.slice(0, 12)),
  ).toContain('Are the dates month first?');
});

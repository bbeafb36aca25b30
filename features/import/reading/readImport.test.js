import JSZip from 'jszip';
import { CFB } from 'xlsx';
import { deliveryLog, workbookOf } from '@/dev/testing/sheets';
import { openFile } from './openFile';
import { readImport, readRows } from './readImport';

const HEAD = 'Type,Title,Date,Start,End';
const STUDS = { title: 'Studs', starts_at: '2031-06-02T11:00:00.000Z', ends_at: '2031-06-02T12:30:00.000Z' };

async function read(content, answers, kind = 'requests') {
  const reading = readImport(kind, await openFile(new Uint8Array(Buffer.from(content))), 'America/New_York', answers);
  const asked = reading.questions.filter(({ answer }) => answer === undefined).map(({ id, field }) => field ?? id);
  const { rows, errors } = await readRows(reading);
  return { ...reading, asked, errors, rows: rows.map(({ fields, ...line }) => ({ ...line, ...fields })) };
}
const refusalOf = (content) => read(content).catch((error) => error.key ?? error);
const asCsv = (rows) => rows.map((row) => row.join()).join('\n');

test.each([
  ['semicolons and day first', 'type;title;date;start;end\r\nDelivery;Studs;2 June 2031;7.00;8.30\r\n;;;;'],
  ['tabs, and columns in another order', 'END\tSubject\tDay\tFrom\tKind\r8:30\tStuds\t2031-06-02\t7am\tdelivery.'],
  ['a title and a total', `Log, week 23\n\n${HEAD},Count\nDelivery,Studs,2031-06-02,0700,0830,4\nTotal,,,,,4`],
  ['a date and time in one cell', 'Type,Title,Start,End\nDelivery,Studs,2031-06-02 7:00,2031-06-02 8:30'],
  [
    'an end date',
    'Type,Subject,Start Date,Start Time,End Date,End Time\nDelivery,Studs,2031-06-02,7 AM,2031-06-02,8:30 AM',
  ],
  ['a range of times', 'Type,Material,Date,Time\nDelivery,Studs,2031-06-02,7-8:30am'],
  ['a duration', 'Type,Title,Date,Start,Duration (h)\nDelivery,Studs,2031-06-02,7:00,1.5'],
  ['spaces before quotes', `\ufeffNotes, ${HEAD}\n"One, two", Delivery, "Studs", 2031-06-02, 7:00, 8:30`],
])('a file with %s reads as the template does', async (_, text) => {
  expect(await read(text)).toMatchObject({ rows: [STUDS], errors: [], asked: [] });
});

test.each([
  ['xlsx', false],
  ['xlsx', true],
  ['biff8', false],
])('date cells, merged dates and units are read from %s, with 1904 dates %s', async (bookType, date1904) => {
  const time = (hours) => ({ t: 'n', v: hours / 24, z: 'h:mm AM/PM' });
  const log = [
    ['Delivery log'],
    [],
    ['DATE', 'START TIME', 'END TIME', 'TYPE', 'MATERIAL', 'SUB', 'WEIGHT (LBS)', 'CY', 'PO'],
    [
      { t: 'n', v: date1904 ? 46_539 : 48_001, z: 'd/m/yy' },
      time(7),
      time(8.5),
      'Crane pick',
      'Studs',
      'Peña',
      '4,500',
    ],
    [null, time(22), time(4), 'Pour', 'Deck', null, null, 120],
  ];
  function change(book) {
    book.Workbook = { WBProps: { date1904 } };
    book.Sheets.Log['!merges'] = [{ s: { r: 3, c: 0 }, e: { r: 4, c: 0 } }];
  }
  expect((await read(workbookOf({ Notes: [['Date', 'Monday']], Log: log }, { change, bookType }))).rows).toMatchObject([
    { ...STUDS, row: 4, type: 'crane', company: 'Peña', load_kg: 2041.165665 },
    { row: 5, ends_at: '2031-06-03T08:00:00.000Z', volume_m3: 91.74658295808, marks: ['Ends on the next day.'] },
  ]);
});

test('section codes stay as typed', async () => {
  const codesIn = async (file) => (await read(file, {}, 'features')).rows.map(({ code }) => code);
  expect(await codesIn('Code,DFOW\n03 30 00,Slab\n033000,Walls\n3-1,Footings')).toEqual(['03 30 00', '033000', '3-1']);
  const padded = { t: 'n', v: 33_000, z: '000000' };
  expect(
    await codesIn(
      workbookOf({
        List: [
          ['Section', 'Name'],
          [padded, 'Walls'],
        ],
      }),
    ),
  ).toEqual(['033000']);
});

test('a list under its own title keeps every name, also one that starts with Total', async () => {
  const { rows } = await read('Equipment\n\nName\nTower crane 2\nTotal station\nTotal: 2', {}, 'equipment');
  expect(rows.map(({ name, kind }) => `${name}: ${kind}`)).toEqual(['Tower crane 2: crane', 'Total station: other']);
});

test('a directory gives addresses, and no job makes an admin', async () => {
  const text =
    'First Name,Surname,E-mail,Role\nJo,Marsh,Jo <JO@example.com>,Admin\nAl,,al@example.com,Contract administrator\nNo,One,,';
  expect(await read(text, {}, 'members')).toMatchObject({
    rows: [{ email: 'jo@example.com', name: 'Jo Marsh', role: 'admin' }, { role: 'member' }],
    errors: [{ row: 4, reason: 'The e-mail address is missing.' }],
  });
});

const pick = (heading, weight) => `${HEAD},${heading}\nCrane,Studs,2031-06-02,7:00,8:30,${weight}`;

test.each([
  ['dateOrder', 'dayFirst', `${HEAD}\nDelivery,Studs,2/6/2031,7:00,8:30`, {}],
  ['type', 'crane', 'Title,Date,Start,End\nStuds,2031-06-02,7:00,8:30', { type: 'crane' }],
  ['minutes', 60, 'Type,Title,Date,Start\nDelivery,Studs,2031-06-02,7:00', { ends_at: '2031-06-02T12:00:00.000Z' }],
  ['weightUnit', 'lb', pick('Weight', 1000), { load_kg: 453.59237 }],
  ['weightUnit', 'kg', pick('Load', 1000), { load_kg: 1000, load_description: null }],
  ['ton', 'tonne', pick('Weight', '2 tons'), { load_kg: 2000 }],
  ['decimalMark', ',', pick('Load (kg)', '1.250'), { load_kg: 1250 }],
])('%s is asked, never guessed', async (id, answer, text, expected) => {
  expect(await read(text)).toMatchObject({ asked: [id], rows: [] });
  expect((await read(text, { [id]: answer })).rows).toMatchObject([{ ...STUDS, ...expected }]);
});

test('of two likely sheets the admin chooses', async () => {
  const file = workbookOf({ May: deliveryLog(1), June: deliveryLog(3) });
  expect((await read(file)).questions).toMatchObject([{ id: 'sheet', choices: ['May', 'June'] }]);
  expect((await read(file, { sheet: 'June' })).rows).toHaveLength(3);
});

test('headings that are not known are matched by the admin', async () => {
  const text = 'Fecha,Asunto,Hora\n2031-06-02,Studs,7:00-8:30';
  expect((await read(text)).asked).toEqual(['headed']);
  expect((await read(text, { headed: true })).asked).toEqual(expect.arrayContaining(['title', 'date', 'start']));
  const answers = { headed: true, type: 'delivery', columns: { date: 0, title: 1, start: 2 } };
  expect((await read(text, answers)).rows).toMatchObject([STUDS]);
});

test('a bad row has the number that the spreadsheet shows, and its reason', async () => {
  const { errors } = await read(
    [
      `${HEAD},End date`,
      'Delivery,"Two\nlines",2031-06-02,7:00,8:00',
      '',
      'Delivery,No date,,7:00,8:00',
      'Delivery,No such day,2031-02-30,7:00,8:00',
      'Delivery,No such time,2031-03-09,02:30,04:00',
      'Concrete,Clocks go back,2031-11-01,19:00,07:00',
      'Delivery,Two days,2031-06-02,7:00,8:00,2031-06-03',
      'Meeting,Wrong type,2031-06-02,7:00,8:00',
      `Delivery,${'x'.repeat(121)},2031-06-02,7:00,8:00`,
      'Delivery,Studs, track, screws,2031-06-02,7:00,8:00',
    ].join('\n'),
  );
  const reasons = [
    /date is missing/,
    /“2031-02-30” is not a day/,
    /clocks go forward/,
    /13 hours/,
    /25 hours/,
    /“Meeting”/,
    /^Title: Use 120/,
    /more cells/,
  ];
  expect(errors).toMatchObject(
    reasons.map((reason, index) => ({ row: index + 4, reason: expect.stringMatching(reason) })),
  );
});

test('2,000 rows pass, whatever is around them, and 2,001 are refused', async () => {
  expect((await read(asCsv([['Log'], [], ...deliveryLog(2000), ['Total']]))).rows).toHaveLength(2000);
  expect(await refusalOf(asCsv(deliveryLog(2001)))).toBe('file_too_long');
  expect(await refusalOf(`Title,Date\n${'a,b\n'.repeat(1_000_000)}`)).toBe('file_too_long');
});

test('a file that cannot be used gets its cause', async () => {
  const locked = CFB.utils.cfb_new();
  CFB.utils.cfb_add(locked, '/EncryptionInfo', [4, 0, 4, 0, 64, 0, 0, 0]);
  CFB.utils.cfb_add(locked, '/EncryptedPackage', [1, 2, 3]);
  const swollen = Buffer.from(await new JSZip().file('xl/workbook.xml', 'x').generateAsync({ type: 'uint8array' }));
  swollen.writeUInt32LE(101 * 2 ** 20, swollen.lastIndexOf('PK\x01\x02') + 24);

  const causes = [
    ['', 'file_empty'],
    [`${HEAD}\n,,,,`, 'file_without_rows'],
    [Buffer.from(`${HEAD}\nDelivery,Façade`, 'latin1'), 'file_encoding'],
    [Buffer.from(HEAD, 'utf16le'), 'file_encoding'],
    [`${HEAD}\nDelivery,"Studs\nDelivery,Track`, 'file_open_quote'],
    [workbookOf({ Log: deliveryLog(5) }).subarray(0, 2000), 'file_broken'],
    [CFB.write(locked, { type: 'buffer' }), 'file_locked'],
    [Buffer.alloc(10 * 2 ** 20 + 1), 'file_too_large'],
    [swollen, 'file_unpacks_too_large'],
  ];
  expect(await Promise.all(causes.map(([content]) => refusalOf(content)))).toEqual(causes.map(([, key]) => key));
});

import { patient as patientRecord } from '@footround/domain/records/patient';
import { RuleError } from '@footround/domain/RuleError';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { readPatientFile } from './readPatientFile.js';

const HEADER = 'First name,Last name,Date of birth,Phone,Address,Postcode';
const ROW =
  'Siân,O’Neill,05/07/1948,07700 900123,"4 Mill Lane, Ludlow",SY8 1AA';
const FILE = `${HEADER}\n${ROW}\n`;
const SIAN = {
  firstName: 'Siân',
  lastName: 'O’Neill',
  dob: '1948-07-05',
  phone: '+447700900123',
  address: '4 Mill Lane, Ludlow',
  postcode: 'SY8 1AA',
  consentTreatment: false,
  consentMessaging: false,
};

const read = file =>
  readPatientFile(Buffer.from(file), { today: '2027-03-16' });
const firstRow = file => read(file).rows[0];
const separated = by => FILE.replace(/,(?! )/g, by);
const withColumns = (headings, cells) =>
  firstRow(`${HEADER},${headings}\n${ROW},${cells}`);

test.each([
  ['semicolons', separated(';')],
  ['tabs', separated('\t')],
  ['bars', separated('|')],
  ['spaces round the commas', separated(' , ')],
  ['Excel’s separator line', `sep=;\n${separated(';')}`],
  ['Windows line ends', FILE.replace(/\n/g, '\r\n')],
  ['old Mac line ends', FILE.replace(/\n/g, '\r')],
  ['Windows-1252', iconv.encode(FILE, 'win1252')],
  ['UTF-16', iconv.encode(separated('\t'), 'utf16le', { addBOM: true })],
  ['a byte order mark', `\ufeff${FILE}`],
  ['accents apart from their letters', FILE.normalize('NFD')],
  ['a title', `Patients, by name; March\n\n${FILE}`],
  ['empty rows', `${HEADER}\n\n,,,,,\n${ROW}\n , ,\n`],
  ['the header over again', FILE + HEADER],
  ['instructions', `${HEADER}\nRequired,Required,Required: a date\n${ROW}`],
  ['a phone that lost its zero', FILE.replace('07700 900123', '7700900123')],
  ['a phone kept as text', FILE.replace('07700 900123', '="07700900123"')],
  ['a date in words', FILE.replace('05/07/1948', '5th July 1948')],
  ['a date as Excel shows it', FILE.replace('05/07/1948', '05-Jul-48')],
  [
    'other headings',
    `FORENAME,Client's surname,D.O.B. (dd/mm/yy),Tel No.,Addr 1,Post Code\n${ROW}`,
  ],
  [
    'an address over several columns, and two phones',
    'Name,DOB,Home phone,Mobile,Town,Street,House no,Postcode\nMrs Siân O’Neill,5.7.48,01632 960123,7700900123.0,Ludlow,Mill Lane,4.0,sy81aa',
  ],
  [
    'the postcode inside the address',
    'Name;Born;Phone;Address\nO’Neill, Siân;1948-07-05;07700900123;4 Mill Lane, Ludlow, SY8 1AA',
  ],
])('reads a file with %s', (_, file) => {
  expect(read(file).rows).toMatchObject([{ patient: SIAN, problems: [] }]);
});

test('born 03/04/55 is 3 April 1955, and born 31/02/1991 is a problem on that row', () => {
  const born = date => ROW.replace('05/07/1948', date);
  const { rows } = read(
    `${HEADER}\n${born('03/04/55')}\n\n${born('31/02/1991')}`,
  );
  expect(rows).toMatchObject([
    { line: 2, patient: { dob: '1955-04-03' }, problems: [] },
    {
      line: 4,
      patient: { firstName: 'Siân' },
      problems: [expect.stringMatching(/^Date of birth.*no such date/)],
    },
  ]);
});

test.each([
  ['Mary Ann Evans', 'Mary Ann', 'Evans'],
  ['Dr. Anna van der Berg', 'Anna', 'van der Berg'],
  ['Lloyd Webber, Mr Tom', 'Tom', 'Lloyd Webber'],
  ['Tom Bevan, Jr', 'Tom', 'Bevan Jr'],
])('splits the name %s', (name, firstName, lastName) => {
  expect(firstRow(`Name\n"${name}"`).patient).toMatchObject({
    firstName,
    lastName,
  });
});

test.each([
  ['05/07/1948', '17719', /number, not a whole date/],
  ['07700 900123', '7.7009E+09', /spreadsheet has shortened/],
  ['Siân', 'Siân & Huw', /two people/],
  [
    '"4 Mill Lane, Ludlow"',
    '4 Mill Lane, Ludlow',
    /more cells than the header/,
  ],
  ['"4 Mill Lane, Ludlow"', '', /^Address: Enter an address/],
  ['Mill Lane', 'Mill\0Lane', /^Address.*control character/],
  ['Siân', '#REF!', /^First name.*saved an error/],
  ['Siân', 'Si\ufffdn', /letter was lost/],
])('with %s as "%s" it names the cause', (right, wrong, cause) => {
  expect(firstRow(FILE.replace(right, wrong)).problems[0]).toMatch(cause);
});

test('a date is not guessed in a file that puts the month first', () => {
  const { rows } = read(FILE + ROW.replace('05/07', '12/25'));
  expect(rows.map(row => row.problems)).toEqual([
    [expect.stringContaining('could be read two ways')],
    [expect.stringContaining('Put the day first')],
  ]);
});

test('another list’s consent and a relative’s details are left out, and shown to be', () => {
  const { columns, rows } = read(
    'Name,Consent,Parent phone,Phone (daughter),GP e-mail\nTom Bevan,Yes,07700900123,07700900124,gp@example.com',
  );
  expect(columns.map(each => each.field)).toEqual([
    'name',
    null,
    null,
    null,
    null,
  ]);
  expect(rows[0].patient.consentTreatment).toBe(false);
  expect(JSON.stringify(rows[0].patient)).not.toMatch(/900|gp@/);
});

test('alerts are read from a list, or from a column each', () => {
  const listed = withColumns(
    'Alerts',
    '"diabetic, Pacemaker; Allergy: latex, nuts"',
  );
  expect(listed.patient).toMatchObject({
    alerts: ['diabetes', 'Pacemaker', 'allergies'],
    alertDetails: { allergies: 'latex, nuts' },
  });
  const detailFirst = withColumns(
    'Alerts',
    'Allergies: latex; Diabetes: type 2',
  );
  expect(detailFirst.patient.alertDetails).toEqual({
    allergies: 'latex',
    diabetes: 'type 2',
  });
  const apart = withColumns(
    'Diabetic?,Blood thinners,Allergies',
    'Y,No,Iodine',
  );
  expect(apart.patient).toMatchObject({
    alerts: ['diabetes', 'allergies'],
    alertDetails: { allergies: 'Iodine' },
  });
});

test.each([
  ['Alerts', 'Allergy: latex; Allergy: iodine', 'latex; iodine'],
  ['Alerts', '"Allergy: peanuts\r\nAllergy: nuts"', 'peanuts; nuts'],
  ['Alerts,Allergies', 'Allergies: latex,iodine', 'latex; iodine'],
  ['Alerts,Allergies', 'Allergies: latex,latex', 'latex'],
])(
  'a repeated alert keeps each detail: %s of %j',
  (headings, cells, expected) => {
    const { patient } = withColumns(headings, cells);
    expect(patient.alertDetails).toEqual({ allergies: expected });
  },
);

test('two quoted details on one line belong to separate alerts', () => {
  const cell = '"Allergies: ""latex""; Diabetes: ""type 2"""';
  const { patient } = withColumns('Alerts', cell);
  expect(patient.alerts).toEqual(['allergies', 'diabetes']);
});

test.each([
  ['Allergies', 'No known allergies', []],
  ['Allergies', 'Nil known.', []],
  ['Alerts', 'Diabetes; no allergies', ['diabetes']],
  ['Allergies', 'No latex', ['allergies']],
  ['Allergies', 'None but iodine', ['allergies']],
])('%s of "%s" gives the alerts %j', (heading, cell, alerts) => {
  expect(withColumns(heading, cell).patient.alerts).toEqual(alerts);
});

test('someone who is in the file twice is good only once', () => {
  const { rows } = read(FILE + ROW.replace('Siân,O’Neill', "SIAN,O'Neill"));
  expect(rows.map(row => row.problems)).toEqual([
    [],
    [expect.stringContaining('row 2')],
  ]);
});

test.each([
  ['nothing in it', ' \n', /is empty/],
  ['no header', ROW, /header row/],
  ['an open quote', `${FILE}Tom,"Bevan\nAnn,Pugh`, /Row 3 has a quote/],
  ['a workbook’s bytes', 'PK\x03\x04\x14\0\0\0xl/workbook.xml', /not a CSV/],
  ['one row too many', `Name\n${'Tom Bevan\n'.repeat(20_001)}`, /20,000 rows/],
])('refuses a file with %s', (_, file, cause) => {
  expect(() => read(file)).toThrow(cause);
});

test('any odd file gives rows that can be saved, problems or a refusal', () => {
  const scrap = fc.oneof(
    fc.constantFrom(
      ...',;\t|"\n\r\'= ',
      '__proto__',
      'constructor',
      ROW,
      HEADER,
    ),
    fc.string({ unit: 'binary', maxLength: 8 }),
  );
  const whole = `${HEADER},Name,Alerts,Foot risk,Recall weeks,Alerts asked at\n${ROW},,Other: x,low,6,\n`;
  const spoiled = fc
    .array(fc.tuple(fc.nat(whole.length), fc.nat(9), scrap), { maxLength: 5 })
    .map(edits =>
      edits.reduce(
        (text, [at, cut, put]) =>
          text.slice(0, at) + put + text.slice(at + cut),
        whole,
      ),
    );
  let good = 0;
  fc.assert(
    fc.property(
      fc.oneof(spoiled, spoiled, fc.uint8Array({ size: 'medium' })),
      file => {
        let rows = [];
        try {
          ({ rows } = read(file));
        } catch (error) {
          expect(error).toBeInstanceOf(RuleError);
        }
        for (const { patient } of rows.filter(row => !row.problems.length)) {
          expect(patientRecord.safeParse(patient).error).toBeUndefined();
          good += 1;
        }
      },
    ),
    { seed: 6, numRuns: 600 },
  );
  expect(good).toBeGreaterThan(50);
});

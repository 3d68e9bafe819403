import { note } from '../records/clinical.js';
import { CHECKLIST, OBSERVATIONS, PULSES } from './checklist.js';
import { toggleFinding, withAllFelt, withSites } from './findings.js';
import { footHistory } from './history.js';
import { footInWords, recordedLines } from './words.js';

const [NAILS, , CALLUS] = OBSERVATIONS;

const after = (check, entries, term, site) =>
  toggleFinding({ [check.key]: entries }, check, { term, site })[check.key];

test.each([
  ['a site makes a finding exact', ['Heavy'], 'Heavy', 'Heel', ['Heel: Heavy']],
  [
    'one grade holds at a site',
    ['Heel: Light', 'Arch: Light'],
    'Heavy',
    'Heel',
    ['Arch: Light', 'Heel: Heavy'],
  ],
  ['a finding ends None', ['None'], 'Light', null, ['Light']],
  ['None ends every finding', ['Heel: Light'], 'None', null, ['None']],
  ['a second tap takes it off', ['Heel: Light'], 'Light', null, []],
  [
    'other wording is kept',
    'Diffuse: both',
    'Light',
    null,
    ['Diffuse: both', 'Light'],
  ],
])('%s', (_rule, entries, term, site, expected) => {
  expect(after(CALLUS, entries, term, site)).toEqual(expected);
});

test('all felt never overwrites a pulse that was not', () => {
  const feet = { left: { pulses: ['Dorsalis pedis: Not felt'] }, right: {} };
  expect(withAllFelt(feet, PULSES).left.pulses).toEqual([
    'Dorsalis pedis: Not felt',
    'Posterior tibial: Felt',
  ]);
});

describe('in words', () => {
  test('what was not looked at is said to be not assessed', () => {
    const foot = withSites(
      { pulses: ['Dorsalis pedis: Felt'], skin: [], corns: null },
      NAILS,
      'Fungal',
      NAILS.sites,
    );
    expect(footInWords(foot)).toEqual([
      { title: 'Nails', text: 'Fungal (all nails)' },
      {
        title: 'Pulses',
        text: 'Felt (dorsalis pedis); elsewhere not assessed',
      },
      { title: 'Not assessed', text: 'skin, callus, corns, sensation' },
    ]);
  });

  test.each([
    ['as last time: fine', 'as last time: fine'],
    [true, 'Yes'],
    [false, 'No'],
    [['one', ' ', 'two'], 'one; two'],
  ])('any check may arrive as %j', (sent, text) => {
    for (const { key, title } of CHECKLIST) {
      const { footFindings } = note.parse({
        appointmentId: 'a',
        patientId: 'p',
        footFindings: { left: { [key]: sent } },
      });
      expect(recordedLines(footFindings.left)).toEqual([{ title, text }]);
    }
  });
});

test('the history joins sites that change together, and knows which were tested', () => {
  const notes = [
    {
      nails: ['1st nail: Fungal', '2nd nail: Fungal', '3rd nail: Fungal'],
      pulses: ['Dorsalis pedis: Weak'],
    },
    { nails: ['1st nail: Fungal'], pulses: ['Posterior tibial: Felt'] },
  ].map(left => ({ footFindings: { left } }));
  const rows = footHistory(notes, 'left').flatMap(group => group.rows);
  expect(rows.map(({ text, states }) => [text, ...states])).toEqual([
    ['Fungal (1st nail)', 'found', 'found'],
    ['Fungal (2nd nail, 3rd nail)', 'found', 'notFound'],
    ['Weak (dorsalis pedis)', 'found', 'notAssessed'],
    ['Felt (posterior tibial)', 'notAssessed', 'found'],
  ]);
});

test('a finding has not gone because a later visit gave its site', () => {
  const notes = [['1st nail: Fungal'], ['Fungal']].map(nails => ({
    footFindings: { left: { nails } },
  }));
  const [{ rows }] = footHistory(notes, 'left');
  expect(rows.find(row => row.text === 'Fungal').states).toEqual([
    'found',
    'found',
  ]);
});

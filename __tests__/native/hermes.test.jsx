import '../../test/hermes/becomeHermes.js';
import { choosePatient, chooseStart, today } from '../../test/diarySteps.js';
import lacks from '../../test/hermes/lacks.cjs';
import { fillSections, signAndLock } from '../../test/noteSteps.js';
import {
  fill,
  press,
  renderApp,
  signInOnScreen,
} from '../../test/renderApp.jsx';

// The stand-in backend borrows this from the server, where Node is at hand.
jest.mock('../../server/src/import/readPatientFile.js', () => ({}));

// The stand-in database needs Node's Buffer, but only as it opens.
jest.mock('better-sqlite3', () => {
  const Database = jest.requireActual('better-sqlite3');
  return function (file) {
    global.Buffer = require('node:buffer').Buffer;
    const database = new Database(file);
    delete global.Buffer;
    return database;
  };
});

const WHOLE_JOB_MS = 180_000;

async function fillIn(fields) {
  for (const [label, text] of Object.entries(fields)) {
    await fill(label, text);
  }
}

test('what Hermes lacks is gone', () => {
  expect(lacks.globals.filter(name => name in global)).toEqual([]);
  expect([].toSorted).toBeUndefined();
  expect(Intl.PluralRules).toBeUndefined();
  expect(Object.keys(global.crypto)).toEqual(['getRandomValues']);
});

test(
  'the core job needs nothing that Hermes lacks',
  async () => {
    const app = await renderApp({ signedIn: false });
    await signInOnScreen(app);
    await fillIn({ 'Practice name': 'Heel & Toe', 'Your name': 'Meera Shah' });
    await press('Save and start');

    await press('Patients', 'tab');
    await press('Add patient');
    await fillIn({
      'First name': 'Siân',
      'Last name': 'Wróblewska',
      'Date of birth': '5th July 48',
      Address: '4 Mill Lane, Ludlow',
      Postcode: 'sy81aa',
      Phone: '07700 900123',
    });
    await press('Save patient');
    await press('Back');

    await press('Diary', 'tab');
    await press('New appointment');
    await choosePatient('Siân Wróblewska');
    await chooseStart(today(), '23:00');
    await press('Book visit');

    await press('Today', 'tab');
    await press('Start visit');
    await press('Record consent and start');
    await fillSections();
    await app.restart();
    await press(/^Continue note/);
    const [treatment] = await app.all('treatment');
    await press(new RegExp(`^${treatment.name}`), 'checkbox');
    await signAndLock();
    await press(/^Paid £.* cash/);
    await app.sync();

    expect(app.account.all('patient')).toMatchObject([
      { dob: '1948-07-05', postcode: 'SY8 1AA', phone: '+447700900123' },
    ]);
    expect(app.account.all('note')).toMatchObject([
      { status: 'locked', plan: 'Plan as written.' },
    ]);
    expect(app.account.all('invoice')).toMatchObject([
      { number: 'FH-0001', status: 'paid', paidMinor: treatment.priceMinor },
    ]);
  },
  WHOLE_JOB_MS,
);

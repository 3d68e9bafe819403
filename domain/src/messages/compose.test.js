import fc from 'fast-check';
import {
  aPractice,
  aRecommendation,
  aTextablePatient,
} from '../../../test/builders.js';
import { dateAt, toInstant } from '../days.js';
import { composeMessage } from './compose.js';
import { exampleMessage } from './example.js';
import { outgoingText, smsLink } from './links.js';
import {
  insertPlaceholder,
  placeholdersFor,
  placeholdersIn,
  wordingRule,
} from './placeholders.js';
import { recipientsFor } from './recipients.js';
import { TEMPLATE_KINDS, TEMPLATES } from './templates.js';
import { templatesForInvoice, templatesForVisit } from './topics.js';

const LANDLINE = '+441632960123';
const CARER = { carerName: 'Ann Price (daughter)', carerPhone: '07700 900456' };
const appointment = {
  status: 'booked',
  start: toInstant(dateAt('2027-03-16', '10:00')),
};

const compose = (about, facts) =>
  composeMessage(about, {
    practice: aPractice(),
    patient: aTextablePatient(),
    templates: {},
    appointment,
    ...facts,
  });

describe('recipients', () => {
  const roles = (fields, invoice) =>
    recipientsFor(aTextablePatient({ ...CARER, ...fields }), invoice).map(
      person => person.role,
    );
  const billedTo = name => ({ patientName: 'Siân', billTo: { name } });

  test.each([
    [{ email: 'a@example.com' }, ['sms', 'email', 'other']],
    [{ phone: LANDLINE, email: 'a@example.com' }, ['email', 'other']],
    [{ phone: LANDLINE }, ['other']],
    [{ phone: null }, ['other']],
  ])('%j can be reached by %j', (fields, channels) => {
    const [recipient] = recipientsFor(aTextablePatient(fields));
    expect(recipient.channels).toEqual(channels);
  });

  test('a carer gets only what they were named for', () => {
    const own = billedTo('Siân');
    expect(roles({})).toEqual(['patient']);
    expect(roles({}, own)).toEqual(['patient']);
    expect(roles({ carerGetsInvoices: true })).toEqual(['patient']);
    expect(roles({ carerGetsInvoices: true }, own)).toEqual([
      'carer',
      'patient',
    ]);
    expect(roles({ carerGetsMessages: true })).toEqual(['carer', 'patient']);
    expect(roles({ carerGetsMessages: true }, own)).toEqual([
      'patient',
      'carer',
    ]);
  });

  test('an invoice goes first to whoever it is addressed to', () => {
    expect(roles({}, billedTo(CARER.carerName))).toEqual(['carer', 'patient']);
    expect(roles({}, billedTo('Oak House'))).toEqual(['payer', 'patient']);
  });

  test.each([
    ['Ann Price (daughter)', 'Ann'],
    ['Mrs Price, neighbour', 'Mrs Price'],
    ['Prof. Price', 'Prof. Price'],
    ['Drew Price', 'Drew'],
  ])('a message to %s names them and the patient', (carerName, greeting) => {
    const patient = aTextablePatient({ carerName, carerGetsMessages: true });
    expect(compose({ template: 'reminder' }, { patient }).body).toContain(
      `Hello ${greeting}, a reminder that Siân's foot care visit`,
    );
  });
});

describe('placeholders', () => {
  test.each(TEMPLATE_KINDS)('all that %s offers can be filled', kind => {
    const practice = aPractice({
      phone: LANDLINE,
      currency: 'GBP',
      invoicePrefix: 'FH-',
      paymentTermsDays: 14,
    });
    const offered = placeholdersFor(kind).map(name => `{${name}}`);
    const wording = wordingRule(kind).parse(TEMPLATES[kind].body + offered);
    const text = exampleMessage(kind, wording, {
      practice,
      today: '2027-03-16',
    });
    expect(placeholdersIn(text)).toEqual([]);
    expect(text).not.toMatch(/undefined|null|NaN|Invalid/);
  });

  test('one with nothing to fill it stops a one-tap send', () => {
    const templates = { dueBack: { body: 'Ring {my phone}, {Name}' } };
    expect(compose({ template: 'dueBack' }, { templates })).toMatchObject({
      body: 'Ring {my phone}, Siân',
      blocked: null,
      notReady: { reason: expect.stringContaining('{my phone}') },
    });
  });

  test('running late gives the new time', () => {
    const { body } = compose({ template: 'runningLate', minutesLate: 20 });
    expect(body).toMatch(/20 minutes late for your 10:00 visit.*by 10:20/);
  });

  test('a recommendation leaves no gap where it has no advice or product', () => {
    const recommendation = aRecommendation({ advice: '', frequencyWeeks: 1 });
    const { body } = compose(
      { template: 'recommendation' },
      { recommendation },
    );
    expect(body).toContain(
      ':\nVerruca treatment (Left foot, heel), every week.\nMeera Shah',
    );
  });

  test.each([
    ['Pay {amount due}', '{amount due} is not a placeholder'],
    ['At {time', 'lost one of its'],
    [' ', 'Write the wording'],
  ])('the reminder wording %j is refused', (wording, cause) => {
    const { error } = wordingRule('reminder').safeParse(wording);
    expect(error.issues[0].message).toContain(cause);
  });

  test.each([
    ['See you at.', 10, 10, 'See you at {time}.'],
    ['At noon today', 3, 7, 'At {time} today'],
    ['suits', 0, 0, '{time} suits'],
    ['On {day} then', 5, 5, 'On {day} {time} then'],
  ])('inserting into %j at %i–%i', (wording, start, end, expected) => {
    expect(insertPlaceholder(wording, 'time', { start, end })).toEqual({
      wording: expected,
      caret: expected.indexOf('{time}') + '{time}'.length,
    });
  });
});

test('the likeliest template follows the visit or invoice', () => {
  const forVisit = today => templatesForVisit(appointment, today)[0];
  expect(
    ['2027-03-01', '2027-03-15', '2027-03-16', '2027-03-17'].map(forVisit),
  ).toEqual(['confirmation', 'reminder', 'runningLate', undefined]);

  const forInvoice = (status, today) =>
    templatesForInvoice({ status, dueAt: '2027-06-30' }, today)[0];
  expect(forInvoice('issued', '2027-06-30')).toBe('invoice');
  expect(forInvoice('issued', '2027-07-01')).toBe('overdue');
  expect(forInvoice('paid', '2027-07-01')).toBe('receipt');
  expect(forInvoice('void', '2027-07-01')).toBeUndefined();
  expect(templatesForInvoice({ status: 'paid', paidMinor: 0 })).toEqual([]);
});

test('any text survives an Android app that decodes before it splits', () => {
  const piece = fc.constantFrom(...'ab &?=#%+\n£â', '😀', '\ud83d');
  fc.assert(
    fc.property(fc.string({ unit: piece }), text => {
      const body = outgoingText(text, 'sms', 'android');
      const link = smsLink({ address: '+447700900123', body }, 'android');
      const [received] = decodeURIComponent(link).split('&');
      expect(received).toBe(`sms:+447700900123?body=${body}`);
    }),
    { seed: 5 },
  );
});

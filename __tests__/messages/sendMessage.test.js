import { addDays, dateAt, localDay, toInstant } from '@footround/domain/days';
import {
  logInterruptedHandovers,
  markNotSent,
} from '../../src/store/messages/log.js';
import { readyMessages } from '../../src/store/messages/readyMessages.js';
import { sendMessage } from '../../src/store/messages/sendMessage.js';
import { createRuntime } from '../../src/sync/createRuntime.js';
import {
  anAppointment,
  anInvoice,
  aPayment,
  aPractice,
  aRecommendation,
  aTextablePatient,
} from '../../test/builders.js';
import { memoryBackend } from '../../test/standIns/memoryBackend.js';
import { memoryDevice } from '../../test/standIns/memoryDevice.js';

const EMAIL = 'meera@example.com';
const NEVER = { afterWriteMs: 1e8, whileOpenMs: 1e8, retriesMs: [] };

let phone;
let sharing;
let patientId;
let reminder;

const save = (type, data) => phone.store.act(tx => tx.save(type, data));
const get = (type, id) => phone.store.read(db => db.get(type, id));
const log = () =>
  phone.store.read(db => db.records('SELECT data FROM messages'));
const send = (about, chosen) => sendMessage(phone, { about, ...chosen });
const bodyOf = url => decodeURIComponent(url.split('body=')[1]);

async function issueInvoice(fields) {
  const { id } = await save('invoice', anInvoice({ patientId, ...fields }));
  return { patientId, template: 'invoice', invoiceId: id };
}

async function expectRefusal(sending, reason) {
  await expect(sending).rejects.toThrow(reason);
  await phone.store.act(logInterruptedHandovers);
  expect([...sharing.opened, ...sharing.shared, ...(await log())]).toEqual([]);
}

afterEach(() => phone.stop());

describe.each(['ios', 'android'])('on %s', platform => {
  const onIos = platform === 'ios';

  beforeEach(async () => {
    const backend = memoryBackend();
    phone = createRuntime({
      serverUrl: backend.url,
      httpAdapter: backend.adapter,
      syncTiming: NEVER,
      device: memoryDevice({ platform }),
    });
    ({ sharing } = phone.device);
    await phone.backend.requestCode(EMAIL);
    await phone.signIn(EMAIL, backend.codeFor(EMAIL));
    await phone.syncNow();
    await phone.store.act(tx =>
      tx.save('practitioner', aPractice({ id: tx.practitionerId })),
    );
    ({ id: patientId } = await save(
      'patient',
      aTextablePatient({ email: 'sian+feet@example.com' }),
    ));
    const start = toInstant(dateAt('2027-04-27', '10:00'));
    const visit = await save(
      'appointment',
      anAppointment({ patientId, start }),
    );
    reminder = { patientId, template: 'reminder', appointmentId: visit.id };
  });

  test('a text from "Heel & Toe" arrives whole, and is logged exactly', async () => {
    await send(reminder);

    const [url] = sharing.opened;
    const mark = onIos ? '&' : '?';
    const body = `Hello Siân, a reminder that your foot care visit is on Tuesday 27 April at 10:00. Please let me know if that no longer suits.\nMeera Shah, Heel ${onIos ? '&' : 'and'} Toe`;
    expect(url).toBe(
      `sms:+447700900123${mark}body=${encodeURIComponent(body)}`,
    );
    expect(await log()).toMatchObject([
      {
        ...reminder,
        body,
        channel: 'sms',
        recipientName: "Siân O'Neill",
        recipientAddress: '+447700900123',
        visitAt: (await get('appointment', reminder.appointmentId)).start,
        notSentAt: null,
      },
    ]);
  });

  test('typed text stays in the body of an e-mail', async () => {
    const typed = 'One?cc=x@example.com&bcc=y@example.com\nTwo #100%';
    const { body } = await send(
      { patientId },
      { channel: 'email', body: typed },
    );

    const url = new URL(sharing.opened[0]);
    expect(url.pathname).toBe('sian%2Bfeet@example.com');
    expect([...url.searchParams.keys()]).toEqual(['subject', 'body']);
    expect(url.searchParams.get('body')).toBe(body.replace('\n', '\r\n'));
    expect(body).toBe(onIos ? typed : typed.replace('&', ' and '));
  });

  test('a web address with an ampersand is never broken', async () => {
    const body = 'See https://example.com/?a=1&b=2';
    if (!onIos) {
      await expectRefusal(send({ patientId }, { body }), 'Send it by Share');
    }
    const channel = onIos ? 'sms' : 'other';
    expect(await send({ patientId }, { body, channel })).toMatchObject({
      body,
    });
  });

  test('a link that no app takes is a failure, and logs nothing', async () => {
    sharing.failure = new Error('No app on this phone could open that.');
    await expectRefusal(send(reminder), 'No app on this phone');
  });

  test('a cancelled share sheet is not logged, or can be marked not sent', async () => {
    sharing.dismisses = true;
    const entry = await send(reminder, { channel: 'other' });
    if (entry) {
      await phone.store.act(markNotSent, entry);
    }
    await phone.store.act(logInterruptedHandovers);
    await phone.syncNow();
    expect(await log()).toMatchObject(
      onIos ? [] : [{ body: entry.body, notSentAt: expect.any(String) }],
    );
  });

  test('an invoice of £55 with £20 paid asks for £35, with its links in the text', async () => {
    const about = await issueInvoice();
    await save('payment', aPayment({ invoiceId: about.invoiceId }));
    await phone.syncNow();
    await send(about, { channel: 'other' });
    await send(about);

    const { paymentLinkUrl, pdfUrl } = await get('invoice', about.invoiceId);
    for (const text of [sharing.shared[0].message, bodyOf(sharing.opened[0])]) {
      expect(text).toContain('FH-0001');
      expect(text).toContain('£35.00 is due');
      expect(text).not.toContain('£55');
      expect(text).toContain(`${paymentLinkUrl}\n`);
      expect(text).toContain(`${pdfUrl}\n`);
    }
  });

  test('an invoice waits for its number, and for its payments to sync', async () => {
    const about = await issueInvoice();
    await expectRefusal(send(about), 'confirmed its number');
    await phone.syncNow();
    await save('payment', aPayment({ invoiceId: about.invoiceId }));
    await expectRefusal(send(about), 'latest payment has synced');
  });

  test('a paid invoice is never chased, and its receipt needs no payment link', async () => {
    const issuedAt = addDays(localDay(Date.now()), -30);
    const about = await issueInvoice({ issuedAt });
    const { invoiceId } = about;
    await save('payment', aPayment({ invoiceId, amountMinor: 5500 }));
    await phone.syncNow();

    await expectRefusal(
      send({ ...about, template: 'overdue' }),
      'already paid',
    );
    const { body } = await send({ ...about, template: 'receipt' });
    expect(body).toMatch(/paying £55\.00.*\nReceipt: http\S+\.pdf\n/);
  });

  test('consent is checked as it stands when sending', async () => {
    await save('patient', {
      id: patientId,
      consentMessaging: false,
      consentMessagingAt: toInstant(Date.now()),
    });
    for (const channel of ['sms', 'email', 'other']) {
      await expectRefusal(send(reminder, { channel }), 'withdrawn consent');
    }
  });

  test('an unfilled placeholder, no text or a landline is refused', async () => {
    await expectRefusal(send(reminder, { body: 'At {time}' }), '{time} is not');
    await expectRefusal(send(reminder, { body: ' \n' }), 'Write a message');
    await save('patient', { id: patientId, phone: '+441632960123' });
    await expectRefusal(send(reminder, { channel: 'sms' }), 'no mobile number');
  });

  test('offline, the message is logged and waits in the queue', async () => {
    await phone.syncNow();
    phone.device.connectivity.set(false);
    const entry = await send(reminder);
    expect(await phone.store.sync.getNextBatch()).toMatchObject([
      { type: 'message', data: entry },
    ]);
  });

  test('a recommendation is shared for as long as a message of it stands', async () => {
    const { id } = await save('recommendation', aRecommendation({ patientId }));
    const about = {
      patientId,
      template: 'recommendation',
      recommendationId: id,
    };
    const sharedAt = async () => (await get('recommendation', id)).sharedAt;
    const first = await send(about);
    const second = await send(about);

    await phone.store.act(markNotSent, second);
    expect(await sharedAt()).toBe(first.sentAt);
    await phone.store.act(markNotSent, first);
    expect(await sharedAt()).toBeNull();
    await phone.store.act(markNotSent, { id: second.id, notSent: false });
    expect(await sharedAt()).toBe(second.sentAt);
  });

  test('a list of messages says which cannot go in one tap, and why', async () => {
    const others = [{ phone: '+441632960123' }, { consentMessaging: false }];
    const abouts = [reminder];
    for (const fields of others) {
      const { id } = await save('patient', aTextablePatient(fields));
      abouts.push({ patientId: id, template: 'dueBack' });
    }
    const ready = await phone.store.read(readyMessages, abouts);
    expect(ready.map(each => each.notReady?.code)).toEqual([
      undefined,
      'no_address',
      'no_consent',
    ]);
  });
});

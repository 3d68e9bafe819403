import { at, mergeScene } from '../../../../test/mergeScene.js';
import { consentFields } from '../../patients/consent.js';

const GIVEN = { kind: 'treatment', given: true, at: at(1), by: 'Ann Price' };
const WITHDRAWN = { kind: 'treatment', given: false, at: at(2), by: null };
const GIVEN_AGAIN = { kind: 'treatment', given: true, at: at(3), by: null };

async function consentScene() {
  const scene = await mergeScene();
  return {
    ...scene,
    answering: answer => ({
      ...scene.patient,
      ...consentFields(answer.kind, answer),
      earlierConsents: [],
    }),
    earlier: () => scene.all('patient')[0].earlierConsents,
  };
}

test('each answer to consent is kept once it is replaced, and no write erases it', async () => {
  const { a, answering, earlier } = await consentScene();
  const answers = [GIVEN, WITHDRAWN, GIVEN_AGAIN, GIVEN_AGAIN];
  for (const [index, answer] of answers.entries()) {
    const { status } = await a.save('patient', answering(answer), index + 1);
    expect(status).toBe('applied');
  }
  expect(earlier()).toEqual([GIVEN, WITHDRAWN]);
});

test('a withdrawal that a stale phone overwrites stays on record', async () => {
  const { a, b, answering, earlier } = await consentScene();
  await a.save('patient', answering(GIVEN), 1);
  await a.save('patient', answering(WITHDRAWN), 2);
  await b.save('patient', answering(GIVEN), 3);
  expect(earlier()).toEqual([WITHDRAWN]);
});

test('a lost alert detail is reported even if it is a substring of the winning one', async () => {
  const { a, b, patient, conflicts } = await mergeScene();
  const buildEdit = detail => ({
    ...patient,
    alerts: ['allergies'],
    alertDetails: { allergies: detail },
  });
  await a.save('patient', buildEdit('nuts'), 1);
  await b.save('patient', buildEdit('peanuts'), 2);
  expect(conflicts()).toMatchObject([
    { kind: 'alerts', lost: { alertDetails: { allergies: 'nuts' } } },
  ]);
});

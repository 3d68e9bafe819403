import { screen } from '@testing-library/react-native';
import { aNote } from '../../test/builders.js';
import {
  openProfileTab,
  openThread,
  openVisit,
  seedVisit,
} from '../../test/messageSteps.js';
import { fill, press, renderApp } from '../../test/renderApp.jsx';

test.each([
  ['their thread', openThread],
  ['their profile', () => openProfileTab('Messages')],
])(
  'acceptance check 10: without consent, Compose in %s is disabled with the reason',
  async (_where, open) => {
    await renderApp({
      seed: tx => seedVisit(tx, { patient: { consentMessaging: false } }),
    });
    await open();

    expect(
      await screen.findByRole('button', { name: 'Compose' }),
    ).toBeDisabled();
    expect(
      await screen.findByText('Siân has not given consent to messages.'),
    ).toBeVisible();
  },
);

test('acceptance check 12: a shared recommendation is suggested, has sharedAt and is logged', async () => {
  const app = await renderApp({
    async seed(tx) {
      const { visit } = await seedVisit(tx, { inDays: -1 });
      await tx.save(
        'note',
        aNote(visit, { status: 'locked', lockedAt: visit.start }),
      );
      return tx.get('appointment', visit.id);
    },
  });
  expect(app.seeded.status).toBe('completed');

  await openVisit();
  await press('Recommend treatment');
  await fill('Treatment', 'Heel balm');
  await press('Both feet', 'radio');
  await fill('Site', 'heels');
  await press('6 weeks', 'radio');
  await fill('Advice', 'Rub in each night.');
  await fill('Product', 'Urea cream');
  await press('Save and share');
  await press('Open in Messages');

  const [message, ...others] = await app.all('message');
  const [recommendation] = await app.all('recommendation');
  expect(others).toEqual([]);
  expect(recommendation).toMatchObject({
    appointmentId: app.seeded.id,
    status: 'suggested',
    sharedAt: message.sentAt,
  });
  expect(message).toMatchObject({
    template: 'recommendation',
    recommendationId: recommendation.id,
    body: expect.stringContaining(
      'Heel balm (Both feet, heels), every 6 weeks.\nRub in each night.\nProduct: Urea cream',
    ),
  });
  expect(app.device.sharing.opened).toEqual([
    expect.stringContaining(encodeURIComponent(message.body)),
  ]);
});

import { addDays, localDay, MINUTE_MS } from '@footround/domain/days';
import { addWeeks, instantAt } from '@footround/domain/diary/times';
import { act, screen } from '@testing-library/react-native';
import { cancelVisit, moveVisit } from '../../src/store/diary/actions.js';
import { anAppointment, aPatient } from '../../test/builders.js';
import { press, renderApp, signedInRuntime } from '../../test/renderApp.jsx';
import { memoryDevice } from '../../test/standIns/memoryDevice.js';
import { seedPrice } from '../../test/todaySteps.js';

const before = (start, minutes) => Date.parse(start) - minutes * MINUTE_MS;

async function openSettings() {
  await press('Settings');
  await press(/^Visit reminders/);
}

describe.each(['ios', 'android'])('on %s', platform => {
  async function renderWith({
    seed = tx => seedPrice(tx, 'Ann', { days: 2 }),
    ...phone
  } = {}) {
    const device = memoryDevice({ platform });
    const reminders = Object.assign(device.reminders, phone);
    const app = await renderApp({ device, seed });
    const pending = () => [...reminders.pending.values()];
    return { app, visit: app.seeded, reminders, pending };
  }

  test('a reminder names nobody, follows a move, and ends at sign-out', async () => {
    const { app, visit, pending } = await renderWith();
    const { id } = visit;
    expect(pending()).toMatchObject([
      { id, at: before(visit.start, 30), title: 'Visit at 10:00' },
    ]);
    expect(JSON.stringify(pending())).not.toMatch(/Ann|Price|Mill|SY8/);

    const start = addWeeks(visit.start, 26);
    await app.act(moveVisit, { id, start });
    expect(pending()).toMatchObject([
      { id, at: before(start, 30), title: 'Visit at 10:00' },
    ]);

    await act(() => app.runtime.signOut());
    expect(pending()).toEqual([]);
  });

  test.each(['this phone', 'another phone'])(
    'a visit cancelled on %s does not remind',
    async where => {
      const { app, visit, pending } = await renderWith();
      const cancellation = { id: visit.id, reason: 'Unwell' };
      expect(pending()).toHaveLength(1);
      if (where === 'this phone') {
        await app.act(cancelVisit, cancellation);
      } else {
        const other = await signedInRuntime({ backend: app.backend });
        await other.store.act(cancelVisit, cancellation);
        await other.syncNow();
        await other.stop();
        await app.sync();
      }
      expect(pending()).toEqual([]);
    },
  );

  test('of 120 visits the soonest are scheduled, and topped up', async () => {
    const { app, pending } = await renderWith({
      async seed(tx) {
        const { id: patientId } = await tx.save('patient', aPatient());
        const onDay = (_, index) =>
          anAppointment({
            patientId,
            start: instantAt(addDays(localDay(tx.now()), 121 - index), '10:00'),
          });
        return tx.saveAll('appointment', Array.from({ length: 120 }, onDay));
      },
    });
    const soonest = app.seeded.map(({ id }) => id).reverse();
    expect(pending().map(({ id }) => id)).toEqual(soonest.slice(0, 45));
    await app.act(cancelVisit, { id: soonest[0], reason: 'Away' });
    expect(pending().map(({ id }) => id)).toEqual(soonest.slice(1, 46));
  });

  test('a tap that starts the app opens the visit', async () => {
    const { app, visit, reminders } = await renderWith();
    await app.restart(() => reminders.press(visit.id));
    expect(
      await screen.findByRole('button', { name: /^Reschedule/ }),
    ).toBeVisible();
    expect(screen.getByText('Ann Price')).toBeVisible();
  });

  test('the lead time can be changed, or turned off', async () => {
    const { visit, pending } = await renderWith();
    await openSettings();
    await press('1 h', 'radio');
    expect(pending()).toMatchObject([{ at: before(visit.start, 60) }]);
    await press('Remind me before each visit', 'switch');
    expect(pending()).toEqual([]);
  });

  test('with the permission denied there are none, and only Settings says so', async () => {
    const { app, reminders, pending } = await renderWith({ answer: 'denied' });
    expect(pending()).toEqual([]);
    expect(screen.queryByText(/Notifications|couldn’t/)).toBeNull();
    await openSettings();
    await press('Open phone settings');
    expect(reminders.settingsOpened).toBe(true);

    await app.restart(() => Object.assign(reminders, { status: 'granted' }));
    expect(pending()).toHaveLength(1);
  });

  test('a phone that cannot schedule them says so', async () => {
    await renderWith({ failure: new Error('Too many alarms') });
    expect(
      await screen.findByText(/couldn’t set your visit reminders/),
    ).toBeOnTheScreen();
  });
});

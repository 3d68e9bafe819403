import { act, screen } from '@testing-library/react-native';
import { anAppointment } from '../../test/builders.js';
import { openInvoices } from '../../test/invoiceScreens.js';
import { fill, press, renderApp, settle } from '../../test/renderApp.jsx';

const pushedScreens = () =>
  screen.UNSAFE_root.findAllByType('RNSScreen').filter(
    ({ props }) => props.screenId && !props.screenId.startsWith('Tabs'),
  );

const pushedNames = () =>
  pushedScreens().map(({ props }) => props.screenId.split('-')[0]);

// As RNSScreenStack.mm does at the end of the gesture.
async function swipeBack() {
  const { props } = pushedScreens().at(-1);
  const tell = props.preventNativeDismiss
    ? props.onNativeDismissCancelled
    : props.onDismissed;
  await act(async () => tell({ nativeEvent: { dismissCount: 1 } }));
  await settle();
}

test('opening a screen that is already open goes back to it', async () => {
  await openInvoices({
    async seed(tx, invoice, { id: patientId }) {
      const visit = anAppointment({ patientId, status: 'no_show' });
      await invoice({
        appointmentId: (await tx.save('appointment', visit)).id,
      });
    },
  });
  await press(/FH-0001/);
  await press('Visit');
  expect(pushedNames()).toEqual(['Invoice', 'Appointment']);

  await press('View invoice');

  expect(pushedNames()).toEqual(['Invoice']);
});

test('iOS’s swipe back asks before it drops what was typed', async () => {
  await renderApp();
  await press('Patients', 'tab');
  await press('Add patient');
  await fill('First name', 'Siân');

  await swipeBack();
  await press('Keep editing');
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Siân');

  await swipeBack();
  await press('Discard');
  expect(pushedNames()).toEqual([]);
});

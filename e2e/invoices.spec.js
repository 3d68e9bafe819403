import { expect, test } from './support/fixtures.js';
import { screenOf } from './support/screen.js';

test.use({ phoneOptions: { practice: 'sample' } });

const BETWEEN_TAPS_MS = 150;

async function doubleTap(page, name) {
  const target = screenOf(page).find('button', name);
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const tap = () => page.mouse.click(x + width / 2, y + height / 2);
  await tap();
  await page.waitForTimeout(BETWEEN_TAPS_MS);
  await tap();
}

test('a double tap on a sheet’s button does not reach Paid beneath it', async ({
  phone,
  page,
}) => {
  const visit = (await phone.account.all('appointment')).find(
    ({ status, invoiceId }) => status === 'completed' && !invoiceId,
  );
  await phone.go('WrapUp', { appointmentId: visit.id });
  await screenOf(page).tap('Recommend treatment');
  await page.getByLabel('Treatment', { exact: true }).fill('Wider shoes');
  await doubleTap(page, 'Save');

  await expect(page.getByText('Wider shoes')).toBeVisible();
  await phone.sync();
  const invoices = await phone.account.all('invoice');
  expect(invoices.filter(each => each.appointmentId === visit.id)).toEqual([]);
});

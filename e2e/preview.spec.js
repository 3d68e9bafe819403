import { expect, test } from './support/fixtures.js';

test('a phone opens its own records after a reload, with the server out of reach', async ({
  phone,
  page,
}) => {
  await page.route('**/api/**', route => route.abort());
  await phone.reload();
  await phone.go('Settings');

  await expect(page.getByText('Teme Valley Foot Care').last()).toBeVisible();
});

import { expect, test } from './support/fixtures.js';
import { screenOf } from './support/screen.js';

const FILE =
  'Name;DOB;Address;Postcode\nSiân O’Neill;5/7/48;4 Mill Lane;SY8 1AA';

test('patients come in from a file and go out again, even while deletion is asked for', async ({
  phone,
  page,
  stack,
}) => {
  const { tap, sees } = screenOf(page);
  const { email } = phone.account;

  await phone.go('ImportPatients');
  const choosing = page.waitForEvent('filechooser');
  await tap('Choose a CSV file');
  const file = {
    name: 'list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(FILE),
  };
  await (await choosing).setFiles(file);
  await sees('1 patient ready to add');
  expect(await phone.axe()).toEqual([]);
  await tap('Add 1 patient');
  await tap('See patients');

  await phone.go('DeleteAccount');
  await tap('Request deletion');
  await tap('Delete my account');
  await sees(/^Deletion requested\./);
  await page.getByLabel('E-mail address').fill(email);
  await tap('Sign in');
  await expect(page.getByLabel('Sign-in code')).toBeFocused();
  await page.keyboard.type(await stack.server.mail.codeFor(email));

  await tap('Download Patients');
  await expect.poll(phone.opened).toHaveLength(1);
  const [{ url }] = await phone.opened();
  expect(await (await fetch(url)).text()).toContain('Siân,O’Neill,1948-07-05');
  expect(await phone.axe()).toEqual([]);

  await tap('Withdraw the request');
  await expect(page.getByRole('tab', { name: 'Patients' })).toBeVisible();
});

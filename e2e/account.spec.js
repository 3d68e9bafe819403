import { expect, test } from './support/fixtures.js';
import { screenOf } from './support/screen.js';

test.use({ phoneOptions: { account: null, width: 320 } });

const EMAIL = 'first.timer@example.com';

test('a newcomer sets up, signs out and gets it all back, on accessible screens', async ({
  phone,
  page,
  stack,
}) => {
  const { tap, field, isOn } = screenOf(page);

  async function expectScreen(name) {
    await isOn(name);
    expect(await phone.axe()).toEqual([]);
  }

  async function signIn() {
    await expectScreen('Footround');
    await field('E-mail address').fill(EMAIL);
    await tap('Sign in');
    await expectScreen('Check your e-mail');
    await expect(field('Sign-in code')).toBeFocused();
    await page.keyboard.type(await stack.server.mail.codeFor(EMAIL));
  }

  await signIn();
  await field('Nail cutting price').fill('31');
  await tap('Save and start');
  await expect(field('Practice name')).toBeFocused();
  await expectScreen('Practice Setup');
  await field('Practice name').fill('Heel & Toe');
  await field('Your name').fill('Meera Shah');
  await tap('Save and start');

  await tap('Settings');
  await expectScreen('Settings');
  for (const name of [
    'Sync status',
    'Practice details',
    'Treatment catalogue',
    'Privacy',
  ]) {
    await tap(name);
    await expectScreen(name);
    await tap('Back');
  }

  await tap('Sign out');
  await expectScreen('Sign out of this phone?');
  await tap('Sync and sign out');
  await signIn();
  await tap('Settings');
  await tap('Treatment catalogue');
  await tap('Nail cutting, £31.00');
  await expectScreen('Edit treatment');
});

// The parts of a phone that the preview supplies, on which other tests rely.
import { expect, test } from './support/fixtures.js';
import { screenOf } from './support/screen.js';

test('work done offline survives a reload, and then reaches a second phone', async ({
  phone,
  page,
  openPhone,
}) => {
  await phone.setOnline(false);
  await expect(
    page.getByText('Offline – changes saved on phone'),
  ).toBeVisible();
  await phone.go('PracticeDetails');
  await page.getByLabel('Practice name').fill('Happy Heels');
  await screenOf(page).tap(/^Save/);
  await expect(page.getByLabel('Practice name')).toBeHidden();

  // The page itself needs the network to reload, so only the server stays cut.
  await page.route('**/api/**', route => route.abort());
  await phone.setOnline(true);
  await phone.reload();
  await phone.go('PracticeDetails');
  await expect(page.getByLabel('Practice name')).toHaveValue('Happy Heels');
  expect(await phone.account.all('practitioner')).toMatchObject([
    { practiceName: 'Teme Valley Foot Care' },
  ]);

  await page.unrouteAll();
  await phone.sync();
  const second = await openPhone({ account: phone.account });
  await second.go('PracticeDetails');
  await expect(second.page.getByLabel('Practice name')).toHaveValue(
    'Happy Heels',
  );
});

test('a second tab waits until the first is closed', async ({ page }) => {
  const tab = await page.context().newPage();
  await tab.goto(page.url());
  await expect(tab.getByText('open in another tab')).toBeVisible();

  await page.close();
  await expect(tab.getByRole('tab', { name: 'Diary' })).toBeVisible();
});

for (const [platform, confirm] of [
  ['ios', 'Done'],
  ['android', 'OK'],
]) {
  test(`a date can be picked as on ${platform}`, async ({ openPhone }) => {
    const { page, go } = await openPhone({ platform });
    await go('Diary');
    await screenOf(page).tap('Go to a date');
    await page.getByLabel('Pick a date').fill('2027-04-20');
    await screenOf(page).tap(confirm);

    await expect(
      page.getByRole('tab', { name: '20 April', selected: true }),
    ).toBeVisible();
  });
}

test('Escape closes the top sheet or screen, as Android’s back button does', async ({
  phone,
  page,
}) => {
  await phone.go('Diary');
  await screenOf(page).tap('Go to a date');
  await expect(page.getByLabel('Pick a date')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByLabel('Pick a date')).toBeHidden();

  await screenOf(page).tap('Settings');
  await expect(screenOf(page).find('heading', 'Diary')).toBeHidden();
  await page.keyboard.press('Escape');
  await expect(screenOf(page).find('heading', 'Diary')).toBeVisible();
});

test('the switches enlarge the text and leave room for a notch', async ({
  openPhone,
}) => {
  async function titleBox(switches) {
    const { page, go } = await openPhone(switches);
    await go('Diary');
    return screenOf(page).find('heading', 'Diary').boundingBox();
  }
  const plain = await titleBox();
  const switched = await titleBox({ fontScale: 2, notch: true });

  expect(switched.height).toBeGreaterThan(plain.height);
  expect(switched.y).toBeGreaterThan(plain.y + 50);
});

test('a link to another app is recorded and not followed', async ({
  openPhone,
}) => {
  const { page, account, go, opened } = await openPhone({ practice: 'month' });
  const [{ id }] = await account.all('patient');
  await go('Patient', { patientId: id });
  await screenOf(page).tap('Open in maps');

  await expect.poll(opened).toEqual([{ url: expect.stringMatching(/^maps:/) }]);
  expect(page.context().pages()).toHaveLength(1);
});

test('axe reports a control with no label', async ({ phone, page }) => {
  await phone.go('Diary');
  await screenOf(page)
    .find('button', 'Go to a date')
    .evaluate(control => control.removeAttribute('aria-label'));

  expect(await phone.axe()).toEqual([expect.stringMatching(/^button-name/)]);
});

import { expect, test } from './support/fixtures.js';

const STEPS = 8;

async function dragFinger(page, from, to) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [from]);
  for (let step = 1; step <= STEPS; step++) {
    const along = axis => from[axis] + ((to[axis] - from[axis]) * step) / STEPS;
    await touch('touchMove', [{ x: along('x'), y: along('y') }]);
  }
  await touch('touchEnd', []);
}

test('a sideways swipe turns the diary, and a scroll does not', async ({
  phone,
  page,
}) => {
  const [left, right] = [80, 280].map(x => ({ x, y: 420 }));
  const chosenDay = page
    .getByRole('tablist', { name: 'Days' })
    .getByRole('tab', { selected: true });
  await phone.go('Diary', { day: '2027-03-21' });
  await expect(chosenDay).toHaveAccessibleName(/^Sunday 21 March/);

  await dragFinger(page, right, left);
  await expect(chosenDay).toHaveAccessibleName(/^Monday 22 March/);
  await dragFinger(page, left, right);
  await expect(chosenDay).toHaveAccessibleName(/^Sunday 21 March/);

  const nine = page.getByRole('button', { name: /^Book 09:00/ });
  await expect(nine).toBeInViewport();
  await dragFinger(page, left, { x: 90, y: 220 });
  await expect(nine).not.toBeInViewport();
  await expect(chosenDay).toHaveAccessibleName(/^Sunday 21 March/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('on the narrowest phone, every target in a day and a six-day week is 48 points', async ({
  openPhone,
}) => {
  const phone = await openPhone({ practice: 'sample', width: 320 });
  const { page } = phone;
  await phone.go('Diary', { day: '2027-03-13' });
  for (const name of ['Day', 'Week']) {
    await page.getByRole('tab', { name, exact: true }).click();
    await page
      .getByRole('button', { name: 'Book 09:00, Sat 13 Mar' })
      .waitFor();
    const small = await page
      .getByRole('button')
      .or(page.getByRole('tab'))
      .evaluateAll(targets =>
        targets
          .filter(each => Math.min(each.offsetWidth, each.offsetHeight) < 48)
          .map(each => each.ariaLabel),
      );
    expect(small).toEqual([]);
  }
});

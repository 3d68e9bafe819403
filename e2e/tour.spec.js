// Opens every screen and sheet in each configuration of PHONES.
// Set TOUR_PICTURES to a directory to save a screenshot of each one.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { syncChanged } from '../src/store/state/sync.js';
import { expect } from './support/fixtures.js';
import { layoutFaults } from './support/layout.js';
import { screenOf } from './support/screen.js';
import { test } from './support/withGateway.js';
import { legs } from './tour/legs.js';
import { photograph } from './tour/photograph.js';
import { pretend, take } from './tour/steps.js';

const { TOUR_PICTURES } = process.env;

const PHONES = {
  large: { width: 430, notch: true },
  small: { width: 320 },
  'small-large-text': { width: 320, fontScale: 2 },
};

// It only frames other sheets.
const NOT_A_SHEET = 'DraftSheet';

const BROKEN = /^(Something went wrong|Couldn’t load this)$/;

const stops = legs.flatMap(leg => Object.values(leg.stops));

// Passing through the first download drops every open sheet, screen and form,
// in a fraction of the time that a reload takes.
async function startAfresh(phone) {
  await take(pretend(syncChanged({ ready: false })), phone);
  await take(pretend(syncChanged({ ready: true })), phone);
  await phone.started();
}

async function settled(page) {
  await page.waitForFunction(() => {
    const { queries } = window.footround.runtime.state.getState().queries;
    return Object.values(queries).every(({ status }) => status !== 'pending');
  });
  await expect(page.getByLabel('Loading', { exact: true })).toHaveCount(0);
}

const faultsOf = async phone => [
  ...(await phone.axe()),
  ...(await layoutFaults(phone.page)),
];

async function reach({ route, params, steps, sheet, loading }, phone, scene) {
  const { page } = phone;
  if (route) {
    await startAfresh(phone);
    await phone.go(
      route,
      typeof params === 'string' ? scene.params[params] : params,
    );
    await settled(page);
    await page.waitForFunction(
      name => window.footround.navigation.getCurrentRoute().name === name,
      route,
    );
    await expect(page.getByText(BROKEN)).toHaveCount(0);
  }
  for (const step of steps) {
    await take(step, phone);
  }
  if (sheet) {
    const risen = 'matrix(1, 0, 0, 1, 0, 0)';
    await expect(screenOf(page).find('dialog', sheet.title)).toHaveCSS(
      'transform',
      risen,
    );
  }
  if (!loading) {
    await settled(page);
  }
}

for (const [size, kind] of Object.entries(PHONES)) {
  for (const leg of legs) {
    test(`${leg.name} on a ${size} phone: accessible, with nothing clipped`, async ({
      openPhone,
      stack,
    }) => {
      test.slow();
      const scene = await leg.scene(stack);
      const phone = await openPhone({ account: scene.account, ...kind });
      for (const [name, stop] of Object.entries(leg.stops)) {
        await test.step(name, async () => {
          await reach(stop, phone, scene);
          expect.soft(await faultsOf(phone), name).toEqual([]);
          if (TOUR_PICTURES) {
            await photograph(
              phone.page,
              path.join(TOUR_PICTURES, size, leg.name, name),
            );
          }
        });
      }
    });
  }
}

test('the tour stops at every route', async ({ page }) => {
  const routes = await page.evaluate(() => {
    const stack = window.footround.navigation.getRootState();
    const [tabs] = stack.routes;
    return [...tabs.state.routeNames, ...stack.routeNames].filter(
      name => name !== tabs.name,
    );
  });

  expect(new Set(stops.flatMap(stop => stop.route ?? []))).toEqual(
    new Set(routes),
  );
});

test('the tour opens every sheet', () => {
  const source = path.join(import.meta.dirname, '../src');
  const drawsASheet = file =>
    /<(Draft)?Sheet\s/.test(readFileSync(path.join(source, file), 'utf8'));
  const files = readdirSync(source, { recursive: true })
    .filter(file => /(?<!\.test)\.jsx$/.test(file) && drawsASheet(file))
    .map(file => path.basename(file, '.jsx'))
    .filter(name => name !== NOT_A_SHEET);

  expect(new Set(stops.flatMap(stop => stop.sheet?.file ?? []))).toEqual(
    new Set(files),
  );
});

test('the layout check finds each kind of fault', async ({ page }) => {
  await page.setContent(`<div id="phone" style="width: 320px; font-size: 16px">
    <div tabindex="0" style="height: 48px">Roleless</div>
    <button style="width: 48px; height: 48px"></button>
    <button style="width: 60px; height: 40px">Short</button>
    <p style="width: 20px">Spilling</p>
    <p style="height: 8px; overflow: hidden">Cropped</p>
    <p style="width: 30px; overflow-wrap: anywhere">Hyphenless</p>
  </div>`);

  expect(await layoutFaults(page)).toEqual([
    'No role: Roleless',
    expect.stringMatching(/^No label: <button/),
    'Target of 60 by 40: Short',
    'Clipped: Spilling',
    'Clipped: Cropped',
    'A word is split over two lines: Hyphenless',
  ]);
});

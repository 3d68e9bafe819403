// Makes the pictures in docs/images/, from the preview and the sample practice.
import { launchChromium } from '../e2e/support/chromium.js';
import { openPhone } from '../e2e/support/phone.js';
import { screenOf } from '../e2e/support/screen.js';
import { startStack } from './startStack.js';

const SETTLE_MS = 1000;

async function tour({ page, go }) {
  const { tap, sees } = screenOf(page);
  async function shoot(name) {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `docs/images/${name}.png` });
  }

  await shoot('today');
  await go('Diary');
  await shoot('diary');
  await go('Invoices');
  await shoot('invoices');
  await go('Patients');
  await page.getByRole('searchbox').fill('harold pugh');
  await tap(/^Harold Pugh/);
  await shoot('patient');

  await go('Today');
  await tap(/^Running late/);
  await shoot('message');
  await tap('Close');
  await tap(/^Start visit/);
  await tap('Copy last visit');
  await tap('No new concerns', 'checkbox');
  await tap('Confirm for today');
  await tap(/^All four pulses felt/, 'checkbox');
  await shoot('note');
  await tap('Sign & lock');
  await tap('Lock note');
  await sees('20 April');
  await shoot('wrap-up');
}

const stack = await startStack();
const browser = await launchChromium();
try {
  stack.server.clock.set('2027-03-09T10:20:00Z');
  await tour(
    await openPhone(browser, stack, { practice: 'sample', pixelRatio: 2 }),
  );
} finally {
  await browser.close();
  await stack.close();
}

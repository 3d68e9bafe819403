import { createAccount } from './accounts.js';
import { findAxeViolations } from './axe.js';

// By width: the first iPhone SE, a small Android, an iPhone and a Pro Max.
const HEIGHTS = { 320: 568, 360: 740, 390: 844, 430: 932 };

async function openPage(browser, stack, options) {
  const {
    width = 390,
    height = HEIGHTS[width] ?? HEIGHTS[390],
    timeZone = 'Europe/London',
    pixelRatio = 1,
    ...switches
  } = options;
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: pixelRatio,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: timeZone,
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(20_000);
  // A phone keeps the server's time. Its timers are left alone if they can be.
  const time = stack.server.clock.now();
  if (Math.abs(time - Date.now()) > 1000) {
    await context.clock.install({ time });
  }
  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  const chosen = Object.entries(switches).filter(([, value]) => value);
  await page.goto(`${stack.url}/?${new URLSearchParams(chosen)}`);
  return { context, page, errors };
}

function controlsOf({ context, page, errors }, { server }) {
  const started = () =>
    page.waitForFunction(() => {
      const { runtime, navigation } = window.footround;
      const { status, practice } = runtime?.state.getState().session ?? {};
      return practice && !practice.deletionRequestedAt
        ? navigation?.isReady()
        : status && status !== 'starting';
    });

  async function sync() {
    const failure = await page.evaluate(async () => {
      const { runtime } = window.footround;
      await runtime.syncNow();
      return runtime.state.getState().sync.failure;
    });
    if (failure) {
      throw new Error(`The sync failed: ${failure}`);
    }
  }

  return {
    page,
    /** The page's uncaught errors. */
    errors,
    started,
    /** Sends and fetches all that is waiting. */
    sync,
    /** Signs in with a mailed code, without the screens or the rate limit. */
    async signIn(email) {
      const code = await server.mailCode(email);
      await page.evaluate(
        given => window.footround.runtime.signIn(given.email, given.code),
        { email, code },
      );
      await sync();
      await started();
    },
    /** Opens a screen or a tab by its route's name. */
    go: (name, params) =>
      page.evaluate(route => window.footround.go(...route), [name, params]),
    async reload() {
      await page.reload();
      await started();
    },
    setOnline: online => context.setOffline(!online),
    /** `{ url }` for each link opened, `{ message, title }` for each share. */
    opened: () => page.evaluate(() => window.footround.opened),
    // Native scroll views are focusable, so that rule applies only to web pages.
    axe: () => findAxeViolations(page, ['scrollable-region-focusable']),
    close: () => context.close(),
  };
}

/**
 * The app in a browser profile of its own, signed in and up to date.
 * - `practice`: what a new account holds (see createAccount).
 * - `account`: another phone's account to share, or null to stay signed out.
 * - `width`, `height`, `pixelRatio`, `timeZone`, and the preview's switches.
 */
export async function openPhone(browser, stack, options = {}) {
  const {
    practice = 'empty',
    account = await createAccount(stack, practice),
    ...kind
  } = options;
  const phone = controlsOf(await openPage(browser, stack, kind), stack);
  try {
    await phone.started();
    if (account) {
      await phone.signIn(account.email);
    }
  } catch (cause) {
    throw new Error(['The app did not open.', ...phone.errors].join('\n'), {
      cause,
    });
  }
  return { ...phone, account };
}

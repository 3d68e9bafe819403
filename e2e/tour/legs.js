import { startFailed } from '../../src/store/state/session.js';
import { syncChanged } from '../../src/store/state/sync.js';
import { practiceStops } from './practiceStops.js';
import {
  conflictScene,
  createEdgeCaseScene,
  sampleScene,
  sceneOf,
} from './scene.js';
import { at, fill, goTo, next, pretend, sees } from './steps.js';

const syncIs = (state, text) => next(pretend(syncChanged(state)), sees(text));

async function holdAtSplash({ page }) {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => new Promise(() => {});
  });
  await page.reload();
}

const readsWill =
  outcome =>
  ({ page }) =>
    page.evaluate(chosen => {
      window.footround.runtime.store.read = {
        fail: () => Promise.reject(new Error('The file is damaged.')),
        crash: async () => [null],
        hang: () => new Promise(() => {}),
      }[chosen];
    }, outcome);

const welcome = {
  Welcome: next(),
  'Privacy note': next('Read the privacy note').opens('EmailStep', 'Privacy'),
  'No address': next('Close', 'Sign in'),
  Code: next(
    fill({ 'E-mail address': 'meera.shah@example.com' }),
    'Sign in',
    sees('Check your e-mail'),
  ),
  'Storage problem': next(
    pretend(
      startFailed({ code: 'unreadable', message: 'The file is damaged.' }),
    ),
    sees('Your records can’t be read'),
  ),
  Splash: next(holdAtSplash, sees('Footround')),
};

const setup = {
  Setup: next(),
  Currency: next(/^Currency/).opens('PickerField', 'Currency'),
};

const empty = {
  Today: at('Today'),
  Diary: at('Diary'),
  Patients: at('Patients'),
  Invoices: at('Invoices'),
  Messages: at('Messages'),
  Takings: at('Takings'),
  'Due back': at('DueBack'),
  'Message round': at('MessageRound', { task: 'send' }),
  'Failed read': next(
    readsWill('fail'),
    goTo('Takings'),
    sees('Couldn’t load this'),
  ),
  Crash: next(
    readsWill('crash'),
    goTo('Catalogue'),
    sees('Something went wrong'),
  ),
  Loading: next(
    readsWill('hang'),
    goTo('DueBack'),
    sees('Due now'),
  ).stillLoading(),
};

const trouble = {
  Conflicts: at('SyncStatus'),
  'Review banner': at('Patients'),
  'Offline banner': next(phone => phone.setOnline(false), sees(/^Offline/)),
  Toast: at('PracticeDetails').after(
    fill({ 'Your name': 'M Shah' }),
    'Save',
    sees(/saved$/i),
  ),
  'Unsent work': at('Settings')
    .after('Sign out', 'Sync and sign out')
    .opens('SignOutSheet', 'Some work has not synced'),
};

const edgeCases = {
  'Deleted patient in search': at('Patients').after(
    ({ page }) => page.getByRole('searchbox').fill('quarrington'),
    sees('Deleted patients'),
  ),
  'Deleted profile': next(/Quarrington/, sees('Restore patient')),
  'Unbilled treatment': at('WrapUp', 'uninvoiced').after(
    sees('Add to invoice'),
  ),
  'Note with partial history': at('Appointment', 'bookedWithAlerts').after(
    phone => phone.setOnline(false),
    'Start visit',
    pretend(syncChanged({ lastSyncedAt: null })),
    sees(/^Earlier notes are still arriving/),
  ),
};

const syncing = {
  'History banner': syncIs({ progress: 0.4 }, 'Bringing in your history'),
  'Paused banner': syncIs(
    { phase: 'paused', failure: 'The server had a problem.' },
    'Sync paused',
  ),
  'First download, paused': syncIs({ ready: false }, 'Welcome back'),
  'First download': syncIs(
    { ready: false, phase: 'syncing', failure: null },
    'Getting your practice',
  ),
};

/** Each leg opens a phone on its `scene`, and makes its `stops` in order. */
export const legs = [
  { name: 'welcome', scene: sceneOf(null), stops: welcome },
  { name: 'setup', scene: sceneOf('none'), stops: setup },
  { name: 'empty', scene: sceneOf('empty'), stops: empty },
  ...Object.entries(practiceStops).map(([name, stops]) => ({
    name,
    scene: sampleScene,
    stops,
  })),
  { name: 'trouble', scene: conflictScene, stops: trouble },
  { name: 'edge-cases', scene: createEdgeCaseScene, stops: edgeCases },
  { name: 'syncing', scene: sceneOf('empty'), stops: syncing },
];

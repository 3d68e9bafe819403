import * as accounts from './001-accounts.js';
import * as records from './002-records.js';
import * as housekeeping from './003-housekeeping.js';
import * as cards from './004-cards.js';

// In the order that they run. A released migration is never changed.
export const MIGRATIONS = {
  '001-accounts': accounts,
  '002-records': records,
  '003-housekeeping': housekeeping,
  '004-cards': cards,
};

import { DAY_MS, MINUTE_MS, toInstant } from '@footround/domain/days';
import { HttpError } from '../http/HttpError.js';
import { localLimit } from '../rateLimits/limiters.js';
import { eraseIfEmpty, purgeExpired } from './purge.js';
import { deletionPlan } from './retentionCheck.js';

const PLANS_PER_ACCOUNT = { count: 30, perMs: MINUTE_MS };

const markRequest = (account, deletionRequestedAt) =>
  account.amend('practitioner', account.practitionerId, {
    deletionRequestedAt,
  });

/** Payment links close by themselves, since each checks the request. */
const requestDeletion = ({ records, now }, practitionerId) =>
  records.write(practitionerId, async account => {
    const practice = await account.practice();
    // With no practice to mark, there is as a rule nothing to keep either.
    if (!practice && !(await eraseIfEmpty(account))) {
      throw new HttpError(
        409,
        'needs_setup',
        'Finish Practice Setup first, so that your patients’ records can be kept for the right time.',
      );
    }
    const askedAt = practice?.deletionRequestedAt ?? toInstant(now());
    await markRequest(account, askedAt);
    await account.db('sessions').where({ practitionerId }).delete();
    return { deletionRequestedAt: askedAt };
  });

function routes({ router, signedIn }, services) {
  const plans = localLimit(PLANS_PER_ACCOUNT);

  router.get('/account/deletion', signedIn, async (req, res) => {
    await plans.take(req.session.practitionerId);
    res.json(await deletionPlan(services, req.session.practitionerId));
  });

  router.post('/account/deletion', signedIn, async (req, res) => {
    res.json(await requestDeletion(services, req.session.practitionerId));
  });

  router.delete('/account/deletion', signedIn, async (req, res) => {
    await services.records.write(req.session.practitionerId, account =>
      markRequest(account, null),
    );
    res.json({ deletionRequestedAt: null });
  });
}

export const deletion = {
  routes,
  jobs: [{ name: 'purge deleted records', everyMs: DAY_MS, run: purgeExpired }],
};

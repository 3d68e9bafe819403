import { dayIn, toInstant } from '@footround/domain/days';
import { downloadRequest } from '@footround/domain/downloads';
import { identityKey } from '@footround/domain/patients/duplicates';
import {
  graceUntil,
  keptUntil,
  latest,
  USUAL_PERIODS,
} from '@footround/domain/retention';
import { readPatientFile } from '../../server/src/import/readPatientFile.js';

const detailsOf = account =>
  account.data('practitioner', account.practitionerId);

function historyOf(account, patientId) {
  const [appointment, note, invoice] = ['appointment', 'note', 'invoice'].map(
    type => account.all(type).filter(record => record.patientId === patientId),
  );
  const payment = account
    .all('payment')
    .filter(({ invoiceId }) => invoice.some(({ id }) => id === invoiceId));
  return { appointment, note, invoice, payment };
}

function planFor(account) {
  const { timeZone, deletionRequestedAt } = detailsOf(account);
  const periods = USUAL_PERIODS;
  const askedAt = deletionRequestedAt ?? Date.now();
  const request = { timeZone, periods, askedAt };
  const days = account
    .all('patient')
    .map(each => keptUntil(each, historyOf(account, each.id), request));
  return {
    periods,
    graceUntil: graceUntil(request),
    keptUntil: latest([graceUntil(request), ...days]),
  };
}

/**
 * The in-memory backend's routes for export, import and deletion. A download's
 * link opens nothing, and spells out what was asked for.
 */
export function memoryData({ url, answer, signIns }) {
  function mark(account, deletionRequestedAt) {
    const fields = { deletionRequestedAt };
    account.amend('practitioner', account.practitionerId, fields);
    return answer(fields);
  }

  return {
    'POST /downloads': ({ body }) => {
      const asked = Object.values(downloadRequest.parse(body)).filter(Boolean);
      return answer({ url: `${url}/downloads/${asked.join('/')}` });
    },
    'POST /import/patients': ({ session: { practice }, body }) => {
      const listed = practice.all('patient').filter(each => !each.archived);
      return answer(
        readPatientFile(Buffer.from(body), {
          today: dayIn(detailsOf(practice).timeZone, Date.now()),
          listedKeys: new Set(listed.map(identityKey)),
        }),
      );
    },
    'GET /account/deletion': ({ session }) => answer(planFor(session.practice)),
    'POST /account/deletion': ({ session: { practice } }) => {
      signIns.end(each => each.practice === practice);
      const { deletionRequestedAt } = detailsOf(practice);
      return mark(practice, deletionRequestedAt ?? toInstant(Date.now()));
    },
    'DELETE /account/deletion': ({ session }) => mark(session.practice, null),
  };
}

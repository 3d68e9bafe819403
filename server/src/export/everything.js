import { toInstant } from '@footround/domain/days';
import { TYPE_NAMES } from '@footround/domain/records/types';
import { rowPages } from '../records/walk.js';

// `data` is stored as JSON, and goes out as it is.
const withData = (fields, data) =>
  `\n${JSON.stringify(fields).slice(0, -1)},"data":${data}}`;

async function* recordTexts(account) {
  for (const type of TYPE_NAMES) {
    const live = account.table(type).whereNotNull('data');
    for await (const rows of rowPages(live.select('id', 'updatedAt', 'data'))) {
      yield rows.map(({ data, ...row }) => withData({ type, ...row }, data));
    }
  }
}

async function* versionTexts(db, practitionerId) {
  for await (const rows of rowPages(db('versions').where({ practitionerId }))) {
    yield rows.map(({ type, recordId, updatedAt, outcome, data }) =>
      withData({ type, recordId, updatedAt, outcome }, data),
    );
  }
}

async function* list(name, pages) {
  let comma = '';
  yield `,\n"${name}":[`;
  for await (const texts of pages) {
    yield comma + texts.join(',');
    comma = ',';
  }
  yield '\n]';
}

/** All of an account's data, as the pieces of one JSON text. */
export async function* everything({ db, records, now }, practitionerId) {
  const { email } = await db('accounts').where({ id: practitionerId }).first();
  const about = { exportedAt: toInstant(now()), practitionerId, email };
  yield JSON.stringify(about).slice(0, -1);
  yield* list('records', recordTexts(records.read(practitionerId)));
  yield* list('earlierVersions', versionTexts(db, practitionerId));
  yield '}\n';
}

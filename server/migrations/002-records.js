import { belongsToAccount } from './columns.js';

const ofPatient = { patientId: 'patients' };
const ofVisit = { ...ofPatient, appointmentId: 'appointments' };

// src/records/rows.js fills these columns.
const TABLES = {
  practitioners: { columns: table => table.text('deletionRequestedAt') },
  treatments: {},
  messageTemplates: {},
  noteTemplates: {},
  phraseLists: {},
  timeOffs: {},
  patients: {
    columns(table, db) {
      table.text('archivedAt');
      table.index(['practitionerId', 'id'], 'patients_deleted', {
        predicate: db.whereNotNull('archivedAt'),
      });
    },
  },
  appointments: { parents: ofPatient },
  notes: { parents: ofVisit },
  recommendations: { parents: ofVisit },
  invoices: {
    parents: ofVisit,
    columns(table) {
      table.text('number');
      table.text('linkToken').unique();
      table.unique(['practitionerId', 'number']);
    },
  },
  payments: {
    parents: {
      invoiceId: 'invoices',
      reversesId: 'payments',
      releasedById: 'payments',
    },
    stagedBy: 'invoiceId',
  },
  messages: { parents: ofPatient },
  snoozes: { parents: ofPatient },
  conflicts: { parents: ofPatient },
};

function createRecordTable(db, name) {
  const { parents = {}, columns, stagedBy = 'currentUntil' } = TABLES[name];
  return db.schema.createTable(name, table => {
    belongsToAccount(table);
    table.text('id').notNullable();
    table.bigInteger('seq').notNullable();
    table.text('updatedAt').notNullable();
    table.bigInteger('currentUntil').notNullable();
    table.integer('bytes').notNullable();
    table.primary(['practitionerId', 'id']);
    // A pull plans its page from this index alone.
    table.index(['practitionerId', 'seq', stagedBy, 'bytes'], `${name}_pull`);

    for (const [field, parent] of Object.entries(parents)) {
      const key = ['practitionerId', field];
      table.text(field);
      table.foreign(key).references(['practitionerId', 'id']).inTable(parent);
      table.index(key, `${name}_${field}`, {
        predicate: db.whereNotNull(field),
      });
    }
    columns?.(table, db);

    table.text('meta').notNullable();
    // Text, since jsonb refuses NUL and half an emoji. Null once removed.
    table.text('data');
  });
}

export async function up(db) {
  for (const name of Object.keys(TABLES)) {
    await createRecordTable(db, name);
  }

  await db.schema.createTable('versions', table => {
    table.bigIncrements('id');
    belongsToAccount(table);
    table.text('type').notNullable();
    table.text('recordId').notNullable();
    table.text('updatedAt').notNullable();
    table.enum('outcome', ['lost', 'replaced']).notNullable();
    table.bigInteger('keptAt').notNullable();
    // A discarded draft's tombstone names no patient, so its versions must.
    table.text('patientId');
    table.text('data').notNullable();
    table.index(['practitionerId', 'type', 'recordId']);
    table.index(['practitionerId', 'patientId']);
    table.index(['practitionerId', 'id']);
  });
}

export async function down(db) {
  for (const name of ['versions', ...Object.keys(TABLES).reverse()]) {
    await db.schema.dropTable(name);
  }
}

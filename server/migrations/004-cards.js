import { belongsToAccount } from './columns.js';

const childOf = (table, field, parent) =>
  table
    .foreign(['practitionerId', field])
    .references(['practitionerId', 'id'])
    .inTable(parent)
    .onDelete('CASCADE');

export async function up(db) {
  await db.schema.createTable('cardAccounts', table => {
    belongsToAccount(table);
    table.primary(['practitionerId']);
    table.text('sealedKeys').notNullable();
    table.text('problem');
  });

  await db.schema.createTable('cardAttempts', table => {
    table.text('id').primary();
    belongsToAccount(table);
    table.text('invoiceId').notNullable();
    table.integer('count').notNullable();
    table.text('state').notNullable();
    table.text('cardPage');
    table.bigInteger('startedAt').notNullable();
    table.bigInteger('checkAt').index();
    table.unique(['practitionerId', 'invoiceId', 'count']);
    childOf(table, 'invoiceId', 'invoices');
  });

  await db.schema.createTable('cardRefunds', table => {
    table.text('id').primary();
    belongsToAccount(table);
    table.index('practitionerId');
    table
      .text('attemptId')
      .notNullable()
      .index()
      .references('cardAttempts.id')
      .onDelete('CASCADE');
    table.integer('amountMinor').notNullable();
    table.text('state').notNullable();
    // JSON, since PostgreSQL's text refuses NUL. Erased once the refund ends.
    table.text('reason');
    table.bigInteger('startedAt').notNullable();
  });

  await db.schema.createTable('cardRecoveries', table => {
    belongsToAccount(table);
    table.primary(['practitionerId']);
    table.bigInteger('restoredSeq').notNullable();
    table.bigInteger('checkedSeq').notNullable();
    table.bigInteger('endsAt').notNullable();
  });
}

export async function down(db) {
  for (const name of [
    'cardRecoveries',
    'cardRefunds',
    'cardAttempts',
    'cardAccounts',
  ]) {
    await db.schema.dropTable(name);
  }
}

import { belongsToAccount } from './columns.js';

export async function up(db) {
  await db.schema.createTable('accounts', table => {
    table.text('id').primary();
    table.text('email').notNullable().unique();
    table.bigInteger('counter').notNullable().defaultTo(0);
    table.text('epoch').notNullable();
    table.bigInteger('createdAt').notNullable();
  });

  await db.schema.createTable('signInCodes', table => {
    table.text('addressHash').primary();
    table.text('codeHash').notNullable();
    table.integer('tries').notNullable();
    table.bigInteger('expiresAt').notNullable();
  });

  await db.schema.createTable('sessions', table => {
    table.text('id').primary();
    belongsToAccount(table);
    table.integer('generation').notNullable();
    table.bigInteger('renewedAt').notNullable().index();
    table.index('practitionerId');
  });
}

export async function down(db) {
  for (const name of ['sessions', 'signInCodes', 'accounts']) {
    await db.schema.dropTable(name);
  }
}

export async function up(db) {
  // The columns, and their order, are rate-limiter-flexible's.
  await db.schema.createTable('rateLimits', table => {
    table.string('key').primary();
    table.integer('points').notNullable().defaultTo(0);
    table.bigInteger('expire');
  });

  await db.schema.createTable('jobLeases', table => {
    table.text('name').primary();
    table.text('holder').notNullable();
    table.bigInteger('freeAt').notNullable();
  });
}

export async function down(db) {
  await db.schema.dropTable('jobLeases');
  await db.schema.dropTable('rateLimits');
}

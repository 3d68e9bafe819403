/** Ties a table's rows to an account, so that they go when it does. */
export const belongsToAccount = table =>
  table
    .text('practitionerId')
    .notNullable()
    .references('accounts.id')
    .onDelete('CASCADE');

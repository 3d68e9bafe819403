// Triggers keep these in step with every write, the user's or the server's, so
// that no count or total has to read history.

const count = (row, step) =>
  `INSERT INTO invoiceCounts VALUES (${row}.status, ${step})
   ON CONFLICT DO UPDATE SET count = count + excluded.count;`;

// A UK tax year starts on 6 April, and is named here by the year it starts in.
const taxYearOf = day => `substr(${day}, 1, 4) - (substr(${day}, 6) < '04-06')`;

function addToTakings(row, sign) {
  const day = `${row}.takenOn`;
  const money = `coalesce(${row}.via, ${row}.method), ${sign}${row}.amountMinor`;
  return `INSERT INTO takings VALUES
      ('day', ${day}, ${money}),
      ('month', substr(${day}, 1, 7), ${money}),
      ('taxYear', ${taxYearOf(day)}, ${money})
    ON CONFLICT DO UPDATE SET amountMinor = amountMinor + excluded.amountMinor;`;
}

export default [
  `CREATE TABLE invoiceCounts (
    status TEXT PRIMARY KEY,
    count INTEGER NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TRIGGER invoice_added AFTER INSERT ON invoices
   BEGIN ${count('new', 1)} END`,
  `CREATE TRIGGER invoice_changed AFTER UPDATE OF data ON invoices
   WHEN old.status <> new.status
   BEGIN ${count('old', -1)} ${count('new', 1)} END`,
  `CREATE TRIGGER invoice_erased AFTER DELETE ON invoices
   BEGIN ${count('old', -1)} END`,

  `CREATE TABLE takings (
    span TEXT,
    period TEXT,
    tender TEXT,
    amountMinor INTEGER NOT NULL,
    PRIMARY KEY (span, period, tender)
  ) WITHOUT ROWID`,
  `CREATE TRIGGER payment_added AFTER INSERT ON payments
   BEGIN ${addToTakings('new', '+')} END`,
  `CREATE TRIGGER payment_changed AFTER UPDATE OF data ON payments
   WHEN old.data <> new.data
   BEGIN ${addToTakings('old', '-')} ${addToTakings('new', '+')} END`,
  `CREATE TRIGGER payment_erased AFTER DELETE ON payments
   BEGIN ${addToTakings('old', '-')} END`,
];

#!/usr/bin/env node
import assert from 'node:assert/strict';
import { balanceOf, settlement } from '@footround/domain/invoices/balance';
import { priced } from '@footround/domain/invoices/drafting';
import { totalRows } from '@footround/domain/invoices/statement';
import { totalsProblem } from '@footround/domain/invoices/totals';
import { parseMoney } from '@footround/domain/money';
import { checkSharedCases } from '../../test/sharedCases.js';

checkSharedCases('invoices.json', published => {
  const { lines, discountMinor, vatRate, paidMinor = 0 } = published;
  const invoice = priced(
    { status: 'issued', lines, discountMinor, vatRate },
    { vatRegistered: true, vatRate },
  );
  assert.equal(totalsProblem(invoice), null);
  assert.equal(invoice.vatMinor, published.vatMinor);
  assert.equal(invoice.totalMinor, published.totalMinor);

  const shown = totalRows(invoice, 'GBP').at(-1).amount;
  assert.equal(parseMoney(shown), published.totalMinor);

  const settled = settlement(invoice, [{ amountMinor: paidMinor }]);
  assert.equal(
    balanceOf({ ...invoice, ...settled }),
    published.outstandingMinor ?? published.totalMinor,
  );
});

// Between a draft and what its form holds.
import { carerAsPayer, priced } from '@footround/domain/invoices/drafting';
import { totalsProblem } from '@footround/domain/invoices/totals';
import { LIMITS } from '@footround/domain/limits';
import { billTo, invoiceLine } from '@footround/domain/records/billing';
import { z } from 'zod';
import { blankAsNull, moneyInput } from '../../../utils/formRules.js';

const PERCENT_PROMPT = 'Enter a percentage from 0 to 100';
const NO_PAYER = { name: null, address: null, postcode: null };
const price = moneyInput();
const DISCOUNTS = {
  amount: moneyInput({ max: LIMITS.amountMinor }),
  percent: z
    .number(PERCENT_PROMPT)
    .min(0, PERCENT_PROMPT)
    .max(100, PERCENT_PROMPT),
};

export const formValuesOf = (draft, patient) => ({
  lines: draft.lines,
  discountAs: draft.discountRate ? 'percent' : 'amount',
  discount: draft.discountRate
    ? Number((draft.discountRate * 100).toFixed(2))
    : draft.discountMinor || null,
  withVat: draft.vatRate > 0,
  otherPayer: Boolean(draft.billTo),
  billTo: draft.billTo ?? carerAsPayer(patient) ?? NO_PAYER,
});

// While it is being typed, a figure that cannot be read counts as nothing.
const orZero = (rule, value) => rule.safeParse(value).data ?? 0;

/** The draft as the form now has it, with its totals. */
export function draftFrom(values, draft, practice) {
  const discount = orZero(DISCOUNTS[values.discountAs], values.discount);
  const byRate = values.discountAs === 'percent';
  return priced(
    {
      ...draft,
      lines: values.lines.map(line => ({
        ...line,
        unitMinor: orZero(price, line.unitMinor),
      })),
      discountMinor: byRate ? 0 : discount,
      discountRate: byRate ? Number((discount / 100).toFixed(4)) : null,
      vatRate: values.withVat ? practice.vatRate : 0,
      billTo: values.otherPayer ? values.billTo : null,
    },
    practice,
  );
}

export function draftSchema(practice) {
  function checkWhole(values, context) {
    const refuse = (path, message) =>
      message && context.addIssue({ code: 'custom', path, message });
    const problemWith = (rule, value) =>
      rule.safeParse(value).error?.issues[0].message;

    refuse(
      ['discount'],
      problemWith(DISCOUNTS[values.discountAs].nullable(), values.discount),
    );
    if (values.otherPayer) {
      for (const [name, rule] of Object.entries(billTo.shape)) {
        refuse(['billTo', name], problemWith(rule, values.billTo[name]));
      }
    }
    const problem = totalsProblem(draftFrom(values, {}, practice));
    refuse(
      [problem?.field === 'discountMinor' ? 'discount' : 'total'],
      problem?.message,
    );
  }

  return z
    .object({
      lines: z.array(invoiceLine.extend({ unitMinor: price })),
      discountAs: z.enum(Object.keys(DISCOUNTS)),
      discount: z.unknown(),
      withVat: z.boolean(),
      otherPayer: z.boolean(),
      billTo: z.record(z.string(), blankAsNull(z.string())),
    })
    .superRefine(checkWhole);
}

import * as field from '@footround/domain/fields';
import { STARTER_CATALOGUE } from '@footround/domain/practice/starterCatalogue';
import { practitioner } from '@footround/domain/records/practice';
import { z } from 'zod';
import { practiceBasics } from '../../components/practice/practiceBasics.js';
import { moneyInput } from '../../utils/formRules.js';

// The price of a treatment that is left out does not matter.
const starter = z.discriminatedUnion('offered', [
  z.object({ offered: z.literal(true), priceMinor: moneyInput() }),
  z.object({ offered: z.literal(false) }),
]);

export const setupForm = practiceBasics.extend({ catalogue: z.array(starter) });

const defaultOf = name =>
  practitioner.shape[name].safeParse(undefined).data ?? '';

export const SETUP_DEFAULTS = {
  ...Object.fromEntries(
    Object.keys(practiceBasics.shape).map(name => [name, defaultOf(name)]),
  ),
  catalogue: STARTER_CATALOGUE.map(({ priceMinor }) => ({
    offered: true,
    priceMinor,
  })),
};

// Undefined, and so the default zone, where the phone names one that is unknown.
const phoneTimeZone = () =>
  field.timeZone.safeParse(new Intl.DateTimeFormat().resolvedOptions().timeZone)
    .data;

/** The form's values as the argument of `setUpPractice`. */
export const toSetup = ({ catalogue, ...basics }) => ({
  practice: { ...basics, timeZone: phoneTimeZone() },
  treatments: catalogue.flatMap(({ offered, priceMinor }, index) =>
    offered ? { ...STARTER_CATALOGUE[index], priceMinor } : [],
  ),
});

import { z } from 'zod';
import * as field from '../fields.js';
import { LIMITS } from '../limits.js';
import { footRisk } from './patient.js';

const { optional, withDefault, list, text } = field;

const section = field.freeText(LIMITS.noteText);

// Left out, null or empty means "Not assessed". See notes/findings.js.
const finding = z
  .union(
    [text(LIMITS.shortText), z.boolean(), list(text(LIMITS.shortText))],
    'Give a finding as text or a list of text',
  )
  .nullish();

const foot = z.object({
  nails: finding,
  skin: finding,
  callus: finding,
  corns: finding,
  pulses: finding,
  sensation: finding,
  other: finding,
});

const footFindings = z.object({
  left: withDefault(foot, {}),
  right: withDefault(foot, {}),
});

export const addendum = z.object({
  text: field.requiredText(LIMITS.noteText, 'Write the addendum'),
  at: field.instant,
  enteredInError: z.boolean().optional(),
});

const sections = {
  subjective: section,
  objective: section,
  assessment: section,
  plan: section,
  evaluation: section,
};

export const note = z.object({
  appointmentId: field.recordId,
  patientId: field.recordId,
  ...sections,
  footFindings: withDefault(footFindings, {}),
  // Ids in the catalogue, and their names when the note was signed.
  treatmentsDone: withDefault(list(text(LIMITS.line)), []),
  treatmentNames: optional(list(text(LIMITS.line))),
  copiedFrom: optional(
    z.object({ noteId: field.recordId, visitAt: field.instant }),
  ),
  // Brought forward but not confirmed for today, so no part of the record.
  copiedFindings: optional(footFindings),
  status: withDefault(field.oneOf(['draft', 'locked']), 'draft'),
  lockedAt: optional(field.instant),
  signedBy: optional(text(LIMITS.line)),
  // The visit's start when it was signed, which a stale phone cannot move.
  visitAt: optional(field.instant),
  // The patient's when it was signed.
  footRisk,
  addenda: withDefault(list(addendum), []),
});

export const noteTemplate = z.object({
  name: field.requiredText(LIMITS.name, 'Enter a name'),
  ...sections,
});

// Its id is the section that the phrases belong to.
export const phraseList = z.object({
  phrases: list(field.requiredText(LIMITS.address)),
});

export const recommendation = z.object({
  patientId: field.recordId,
  appointmentId: optional(field.recordId),
  treatmentId: optional(field.recordId),
  title: field.requiredText(LIMITS.line, 'Choose or type a treatment'),
  site: field.freeText(LIMITS.line),
  frequencyWeeks: optional(field.wholeNumber(1, 104)),
  advice: field.freeText(LIMITS.shortText),
  product: optional(text(LIMITS.line)),
  status: withDefault(
    field.oneOf(['suggested', 'accepted', 'declined', 'done']),
    'suggested',
  ),
  createdAt: optional(field.instant),
  sharedAt: optional(field.instant),
});

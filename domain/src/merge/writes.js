import { z } from 'zod';
import * as field from '../fields.js';
import { TYPE_NAMES } from '../records/types.js';

const write = z
  .object(
    {
      type: field.oneOf(TYPE_NAMES),
      id: field.recordId,
      updatedAt: field.instant,
      data: z.record(z.string(), z.unknown(), 'Give an object').nullish(),
      deleted: field.flag,
      // The server's stamp on the version that this write started from.
      base: field.optional(field.instant),
      // `seq` counts a phone's writes, and so orders them with no clock.
      origin: field.optional(
        z.object({ device: field.recordId, seq: z.int().min(0) }),
      ),
    },
    'Give a write as { type, id, updatedAt, data }',
  )
  .refine(({ data, deleted }) => deleted || data, {
    path: ['data'],
    error: 'Give an object',
  });

/** A write's envelope, or its `problem` if it cannot be read. */
export function readWrite(sent) {
  const { data, error } = write.safeParse(sent);
  if (!error) {
    return data;
  }
  const echo = value => (typeof value === 'string' ? value : null);
  return {
    type: echo(sent?.type),
    id: echo(sent?.id),
    problem: field.describeProblem(error),
  };
}

/** A stored record as it goes over the wire. */
export const toWire = ({ type, id, updatedAt, data, deleted }) =>
  deleted ? { type, id, updatedAt, deleted } : { type, id, updatedAt, data };

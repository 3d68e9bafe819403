import { describeProblem } from '@footround/domain/fields';
import express from 'express';
import { tooLarge } from './handleErrors.js';
import { HttpError } from './HttpError.js';

const SMALL_BODY_BYTES = 16 * 1024;
const MAX_DEPTH = 32;
const MAX_CONTAINERS = 200_000;

const [QUOTE, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] =
  Buffer.from('"\\[]{}');

// Checked on the bytes: once parsed, 5 MB of brackets fills hundreds of MB.
function refuseHeavyNesting(req, res, bytes, charset) {
  if (charset !== 'utf-8') {
    throw new HttpError(415, 'unreadable', 'Send JSON as UTF-8.');
  }
  let depth = 0;
  let containers = 0;
  let inText = false;
  for (let at = 0; at < bytes.length; at += 1) {
    const byte = bytes[at];
    if (byte === QUOTE) {
      inText = !inText;
    } else if (inText) {
      at += byte === BACKSLASH ? 1 : 0;
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      depth -= 1;
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      depth += 1;
      containers += 1;
      if (depth > MAX_DEPTH || containers > MAX_CONTAINERS) {
        throw new HttpError(
          400,
          'too_nested',
          `Send at most ${MAX_CONTAINERS} lists and objects, ${MAX_DEPTH} deep.`,
        );
      }
    }
  }
}

// Express's parsers answer an oversized body only once all of it has arrived.
const refusingEarly = (limit, parser) => (req, res, next) => {
  let received = 0;
  let answered = false;
  function finish(error) {
    if (!answered) {
      answered = true;
      next(error);
    }
  }
  if (req.get('Content-Length') > limit) {
    return finish(tooLarge(limit));
  }
  parser(req, res, finish);
  req.on('data', chunk => {
    received += chunk.length;
    if (received > limit && !answered) {
      finish(tooLarge(limit));
    }
  });
};

/** Middleware that reads a body of any type as bytes. */
export const rawBody = limit =>
  refusingEarly(limit, express.raw({ limit, type: () => true }));

/** Middleware that reads a JSON body. Put it after `signedIn`. */
export const jsonBody = (limit = SMALL_BODY_BYTES) =>
  refusingEarly(limit, express.json({ limit, verify: refuseHeavyNesting }));

/** A body or query as its schema reads it, or a 400 that names the field. */
export function readInput(schema, given) {
  const { data, error } = schema.safeParse(given ?? {});
  if (error) {
    throw new HttpError(400, 'invalid', describeProblem(error));
  }
  return data;
}

import { isIPv4 } from 'node:net';
import { USUAL_PERIODS } from '@footround/domain/retention';
import express from 'express';
import { z } from 'zod';
import { OperatorError } from './OperatorError.js';

export const isLoopback = ({ hostname }) =>
  ['localhost', '[::1]'].includes(hostname) ||
  (isIPv4(hostname) && hostname.startsWith('127.'));

/** Whether this text is an https URL, or an http one on loopback. */
export function isSecureUrl(given) {
  const parsed = URL.canParse(given) && new URL(given);
  return (
    parsed.protocol === 'https:' ||
    (parsed.protocol === 'http:' && isLoopback(parsed))
  );
}

export const isPostgresUrl = text => /^postgres(ql)?:\/\//.test(text);

const text = () => z.string('is not set');

// Unescaped, these end the host early, and part of the password is read as it.
const location = () =>
  text().refine(
    given => !/^\w+:\/\/[^@/]*:[^@]*[/?#][^@]*@/.test(given),
    'must have any / ? or # in its password percent-encoded',
  );

const url = (isRight, message) =>
  location().refine(
    given => URL.canParse(given) && isRight(new URL(given)),
    message,
  );

const webUrl = url(
  given =>
    isSecureUrl(given.href) && given.href === given.origin + given.pathname,
  'must be an https URL with no query (http only on loopback)',
).transform(given => new URL(given).href.replace(/\/+$/, ''));

const wholeNumber = (min, max) => {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce
    .number(message)
    .int(message)
    .min(min, message)
    .max(max, message);
};

function expressTrusts(proxies) {
  try {
    return Boolean(express().set('trust proxy', proxies));
  } catch {
    return false;
  }
}

// "true" means one proxy. Trusting all would let a client name its own address.
const readProxies = given =>
  /^\d+$/.test(given) ? Number(given) : ({ true: 1, false: 0 }[given] ?? given);

const period = (usual, max, meaning) =>
  wholeNumber(1, max).default(usual).describe(`${meaning} (${usual})`);

// Each becomes a field of the config: PUBLIC_URL is `config.publicUrl`.
const SETTINGS = {
  HOST: text()
    .default('127.0.0.1')
    .describe('the address to listen on (127.0.0.1)'),
  PORT: wholeNumber(0, 65535)
    .default(4000)
    .describe('the port to listen on (4000)'),
  PUBLIC_URL: webUrl.describe('the https base of every link'),
  DATABASE_URL: location()
    .refine(
      given => isPostgresUrl(given) || !given.includes('://'),
      'must be a postgres:// URL or the path of a SQLite file',
    )
    .default('footround.sqlite')
    .describe('a postgres:// URL or a SQLite file (footround.sqlite)'),
  SMTP_URL: url(
    given => /^smtps?:$/.test(given.protocol) && given.hostname,
    'must be an smtp:// or smtps:// URL',
  ).describe('the mail server, as smtps://user:password@host'),
  MAIL_FROM: text()
    .regex(
      /^([^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/,
      'must be an e-mail address, alone or as Name <address>',
    )
    .describe('the sender of sign-in codes'),
  SECRET_KEY: text()
    .min(32, 'must be 32 characters or more')
    .describe('32 random characters or more; never change it'),
  CARD_GATEWAY_URL: webUrl.optional().describe('the card gateway (optional)'),
  TRUST_PROXY: text()
    .transform(readProxies)
    .refine(expressTrusts, 'must be a count of proxies, or their addresses')
    .default(0)
    .describe('how many proxies stand in front, or their addresses (0)'),
  RETENTION_GRACE_DAYS: period(
    USUAL_PERIODS.graceDays,
    365,
    'days before anything deleted is erased',
  ),
  RETENTION_ADULT_YEARS: period(
    USUAL_PERIODS.adultYears,
    100,
    'years a record is kept after the last visit',
  ),
  RETENTION_CHILD_AGE: period(
    USUAL_PERIODS.childAge,
    100,
    'the birthday until which a child’s record is kept',
  ),
  RETENTION_INVOICE_YEARS: period(
    USUAL_PERIODS.invoiceYears,
    100,
    'years an invoice is kept after its tax year',
  ),
};

const camelCase = name =>
  name.toLowerCase().replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/** The config that the environment gives. Throws, naming each bad setting. */
export function readSettings(env, names = Object.keys(SETTINGS)) {
  const config = {};
  const problems = [];
  for (const name of names) {
    const { data, error } = SETTINGS[name].safeParse(env[name] || undefined);
    config[camelCase(name)] = data;
    if (error) {
      problems.push(`${name} ${error.issues[0].message}.`);
    }
  }
  if (problems.length) {
    throw new OperatorError(problems.join('\n'));
  }
  return config;
}

export function describeSettings() {
  const width = Math.max(...Object.keys(SETTINGS).map(name => name.length));
  return Object.entries(SETTINGS)
    .map(([name, rule]) => `  ${name.padEnd(width)}  ${rule.description}`)
    .join('\n');
}

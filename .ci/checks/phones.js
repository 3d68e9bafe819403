#!/usr/bin/env node
import assert from 'node:assert/strict';
import { phoneInput } from '@footround/domain/patients/input';
import { formatPhone } from '@footround/domain/patients/phones';
import { checkSharedCases } from '../../test/sharedCases.js';

checkSharedCases('phones.json', ({ input, e164 }) => {
  assert.equal(phoneInput.safeParse(input).data ?? null, e164);
  if (e164) {
    // The form shows a stored number this way, and must read it back.
    assert.equal(phoneInput.parse(formatPhone(e164)), e164);
  }
});

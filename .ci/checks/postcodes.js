#!/usr/bin/env node
import assert from 'node:assert/strict';
import { postcode } from '@footround/domain/fields';
import { checkSharedCases } from '../../test/sharedCases.js';

checkSharedCases('postcodes.json', ({ input, valid, normalised }) => {
  const { success, data } = postcode.safeParse(input);
  assert.equal(success, valid);
  if (normalised) {
    assert.equal(data, normalised);
  }
});

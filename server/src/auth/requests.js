import * as field from '@footround/domain/fields';
import { z } from 'zod';

export const codeRequest = z.object({
  email: field.email.transform(address => address.toLowerCase()),
});

export const sessionRequest = codeRequest.extend({
  code: z.string('Enter the code from the e-mail').trim(),
});

export const refreshRequest = z.object({
  refreshToken: z.string('Give the refresh token'),
});

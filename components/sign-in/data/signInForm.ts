import { z } from 'zod';

import { describeError, type ErrorMessages } from '@/services/api/describeError';
import { ConnectionError } from '@/services/api/errors';

/** "lights.example.gov.uk/" gives "https://lights.example.gov.uk". */
function normaliseServerAddress(address: string): string {
  return (address.includes('://') ? address : `https://${address}`).replace(/\/+$/, '');
}

export const signInSchema = z.object({
  serverAddress: z
    .string()
    .trim()
    .transform(normaliseServerAddress)
    .pipe(z.string().regex(/^https?:\/\/[^\s/]\S*$/i, 'Enter the address that your administrator gave you.'))
    .optional(),
  email: z
    .string()
    .trim()
    .regex(/^\S+@\S+$/, 'Enter your email address.'),
  password: z.string().min(1, 'Enter your password.'),
});

const signInErrorMessages: ErrorMessages = {
  invalid_credentials: 'That email and password do not match. Check them and try again.',
  no_organisation: 'Ask your administrator for access',
  too_many_attempts: 'Too many attempts. Wait 15 minutes and try again.',
  not_found: 'There is no Lampwright server at that address.',
};

export function describeSignInError(error: unknown): string {
  return error instanceof ConnectionError
    ? 'The server could not be reached. Check your connection and try again.'
    : describeError(error, signInErrorMessages);
}

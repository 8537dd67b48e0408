import * as z from 'zod';
import { lengthOf } from '../folder/records.js';
import { LONG_CODE_LENGTH, MAX_BOOTH_NAME, readCode, readEmail, SHORT_CODE_LENGTH } from './signIn.js';

const readWith = (read, message) => z.string().max(1000).transform(read).refine(Boolean, message);

const email = readWith(readEmail, 'This is not an email address.');
const code = readWith(readCode, `A code has ${SHORT_CODE_LENGTH} or ${LONG_CODE_LENGTH} digits.`);

export const codeRequestSchema = z.object({ email, language: z.enum(['ja', 'en']).optional().catch(undefined) });

export const codeSentSchema = z.object({ digits: z.number().default(SHORT_CODE_LENGTH) });

export const codeCheckSchema = z.object({ email, code });

export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  role: z.string(),
  booth: z.string(),
  deskOnly: z.boolean().optional(),
});

export const sessionSchema = z.object({ token: z.string().min(1), account: accountSchema });

export const accountsSchema = z.object({ accounts: z.array(accountSchema) });

const booth = z
  .string()
  .trim()
  .refine((name) => name && lengthOf(name) <= MAX_BOOTH_NAME, `A booth name has 1 to ${MAX_BOOTH_NAME} characters.`);

export const roleRequestSchema = z.discriminatedUnion('role', [
  z.object({ email, role: z.literal('staff') }),
  z.object({ email, role: z.literal('exhibitor'), booth }),
]);

export const emailRequestSchema = z.object({ email });

export const deskCodeSchema = z.object({ code: z.string(), expiresInSeconds: z.number() });

export const firstAccountSchema = z.object({ key: z.string().max(200), email, requestId: z.uuidv4().optional() });

import * as z from 'zod';
import { LONG_CODE_LENGTH, readCode, readEmail, SHORT_CODE_LENGTH } from './signIn.js';

const readWith = (read, message) => z.string().max(1000).transform(read).refine(Boolean, message);

const email = readWith(readEmail, 'This is not an email address.');
const code = readWith(readCode, `A code has ${SHORT_CODE_LENGTH} or ${LONG_CODE_LENGTH} digits.`);

export const codeRequestSchema = z.object({ email, language: z.enum(['ja', 'en']).optional().catch(undefined) });

export const codeSentSchema = z.object({ digits: z.number().default(SHORT_CODE_LENGTH) });

export const codeCheckSchema = z.object({ email, code });

export const accountSchema = z.object({ id: z.string(), email: z.string(), role: z.string(), booth: z.string() });

export const sessionSchema = z.object({ token: z.string().min(1), account: accountSchema });

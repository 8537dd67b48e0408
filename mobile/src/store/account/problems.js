import { problemText } from '../problems.js';

const EXPLAINED = [
  'wrong_code',
  'too_many_failures',
  'too_many_requests',
  'mail_failed',
  'mail_unavailable',
  'busy',
  'not_signed_in',
  'forbidden',
  'withdrawn',
  'edited_meanwhile',
];

/** The key of the text that tells the user about an error, with a text of its own for each refusal above. */
export const accountProblemText = (error) =>
  EXPLAINED.includes(error?.code) ? `account.problems.${error.code}` : problemText(error);

import { mayEdit, mayMarkUrgent, mayWithdraw } from '@congress/core/notices/notices.js';
import { AppError } from '../errors.js';

const enforce = (allowed, message) => (account, notice) => {
  if (!allowed(account, notice)) throw new AppError('forbidden', message, { status: 403 });
};

export const authorizeEdit = enforce(mayEdit, 'Only the sender of a notice can edit it.');

export const authorizeUrgency = enforce(
  (account, { urgent }) => !urgent || mayMarkUrgent(account),
  'Only staff can mark a notice urgent.',
);

export const authorizeWithdrawal = enforce(mayWithdraw, 'Only staff and the sender of a notice can withdraw it.');

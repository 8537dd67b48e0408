import { i18n } from '../../locales/i18n.js';
import { showToast } from '../toasts.js';

const text = (key, values) => i18n.t(`calendar.${key}`, values);

export const say = (key, tone, values) => showToast({ text: text(key, values), tone });

export const complain = (key, actionKey, run, values) =>
  showToast({ text: text(key, values), tone: 'danger', action: { label: text(actionKey), run } });

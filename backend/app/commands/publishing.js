import { AppError } from '../errors.js';
import { say } from './language.js';
import { printNewPassword } from './password.js';
import { formatPreview } from './previewText.js';
import { ask } from './prompt.js';

async function confirm(preview, command) {
  const reasons = preview.concerns.map((concern) => say(concern.texts)).join('\n');
  const hint = say({
    en: `Nothing was published. If this is what you mean, run "congress ${command} --yes".`,
    ja: `公開はしていません。この内容でよければ "congress ${command} --yes" を実行してください。`,
  });
  if (!process.stdin.isTTY) throw new AppError('needs_confirmation', `${reasons}\n${hint}`);
  const answer = await ask(say({ en: 'Publish anyway? [y/N] ', ja: 'このまま公開しますか？ [y/N] ' }));
  if (/^\s*y(es)?\s*$/i.test(answer.normalize('NFKC'))) return;
  throw new AppError('cancelled', { en: 'Nothing was published.', ja: '公開はしていません。' });
}

/** Publishes the draft, or the kept `version` anew, having asked about any concerns unless `yes`. */
export async function publishAsking(db, { version, yes }) {
  const { propose, withChanges } = await import('../services/program/preview.js');
  const { publish } = await import('../services/program/publishing.js');
  const proposal = await propose(db, { version });
  const { preview } = proposal;
  const asks = preview.concerns.length > 0 && !yes;
  // A draft's changes were listed when it was imported.
  if (version || (asks && process.stdin.isTTY)) console.log(formatPreview(withChanges(proposal)));
  if (asks) await confirm(preview, version ? `rollback ${version}` : 'publish');
  const { edition } = await publish(db, {
    version,
    proposal,
    confirmed: preview.basis,
    showPassword: printNewPassword,
  });
  const congress = `${preview.congressName} (${edition.congressId})`;
  console.log(
    say({
      en: `Published version ${edition.version} of ${congress}.`,
      ja: `完了: ${congress} の第${edition.version}版を公開しました。`,
    }),
  );
}

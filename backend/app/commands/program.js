import { SAMPLE_CONGRESS_ID } from '@congress/core/program/edition.js';
import { BUNDLED_PROGRAM_DIR, IS_CHECKOUT } from '../../config/paths.js';
import { AppError } from '../errors.js';
import { LANGUAGE, say } from './language.js';
import { printNewPassword } from './password.js';
import { ask } from './prompt.js';
import { formatPreview } from './previewText.js';
import { withDatabase } from './withDatabase.js';

async function template(path) {
  await (await import('../services/workbook/template.js')).writeTemplate(path);
  console.log(`Wrote ${path}. Fill it in, then run "congress import ${path}".`);
}

async function importWorkbook(path) {
  const { readWorkbook } = await import('../services/workbook/readWorkbook.js');
  const { formatReport } = await import('../services/workbook/reportText.js');
  const workbook = await readWorkbook(path, { language: LANGUAGE });
  if (workbook.errors.length > 0) {
    throw new AppError('invalid_workbook', `${formatReport(workbook, LANGUAGE)}\nNothing was imported.`);
  }
  if (workbook.warnings.length > 0) console.log(`${formatReport(workbook, LANGUAGE)}\n`);
  const { saveDraft } = await import('../services/program/drafts.js');
  await withDatabase(async (db) => console.log(formatPreview(await saveDraft(db, workbook))));
  if (workbook.content.congress.id === SAMPLE_CONGRESS_ID) {
    console.log("Caution: this is the sample's congress id, whose password is public. Give a real congress its own.");
  }
  console.log('Attendees see nothing of it until you run "congress publish".');
}

async function confirm(preview) {
  const reasons = preview.concerns.map((concern) => say(concern.texts)).join('\n');
  const hint = say({
    en: 'Nothing was published. If this is what you mean, run "congress publish --yes".',
    ja: '公開はしていません。この内容でよければ "congress publish --yes" を実行してください。',
  });
  if (!process.stdin.isTTY) throw new AppError('needs_confirmation', `${reasons}\n${hint}`);
  console.log(formatPreview(preview));
  const answer = await ask(say({ en: 'Publish anyway? [y/N] ', ja: 'このまま公開しますか？ [y/N] ' }));
  if (/^\s*y(es)?\s*$/i.test(answer.normalize('NFKC'))) return;
  throw new AppError('cancelled', { en: 'Nothing was published.', ja: '公開はしていません。' });
}

async function publishDraft(db, { yes }) {
  const { previewPublish } = await import('../services/program/preview.js');
  const { publish } = await import('../services/program/publishing.js');
  const preview = await previewPublish(db);
  if (preview.concerns.length > 0 && !yes) await confirm(preview);
  const { edition } = await publish(db, { confirmed: preview.basis, showPassword: printNewPassword });
  const congress = `${preview.congressName} (${edition.congressId})`;
  console.log(
    say({
      en: `Published version ${edition.version} of ${congress}.`,
      ja: `完了: ${congress} の第${edition.version}版を公開しました。`,
    }),
  );
}

async function bundle() {
  if (!IS_CHECKOUT) {
    throw new AppError(
      'not_a_checkout',
      'A store build needs the app\'s source, which an installed package lacks. Run "npx congress bundle" in a ' +
        "checkout of the project, with CONGRESS_DATA_DIR or DATABASE_URL set to this server's data.",
    );
  }
  const { writeBundle } = await import('../services/program/bundle.js');
  const { edition, imageCount } = await withDatabase((db) => writeBundle(db, BUNDLED_PROGRAM_DIR));
  console.log(
    `Wrote version ${edition.version} of ${edition.congressId}, with ${imageCount} images, to ${BUNDLED_PROGRAM_DIR}.`,
  );
  if (edition.congressId === SAMPLE_CONGRESS_ID)
    console.log('This is the sample. Publish your own before a store build.');
}

export function addProgramCommands(program) {
  program.command('template <path>').description('write a workbook to fill in').action(template);
  program
    .command('import <path>')
    .description('check a workbook (.xlsx or a folder of CSV files), store it as the draft and preview the changes')
    .action(importWorkbook);
  program
    .command('publish')
    .description('publish the draft as the next version')
    .option('-y, --yes', 'do not ask, even if it replaces or moves the congress, or removes much of it')
    .action((options) => withDatabase((db) => publishDraft(db, options)));
  program.command('bundle').description("write the published program into the app's assets").action(bundle);
}

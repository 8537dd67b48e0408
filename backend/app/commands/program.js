import { SAMPLE_CONGRESS_ID } from '@congress/core/program/edition.js';
import { Option } from 'commander';
import { BUNDLED_PROGRAM_DIR, IS_CHECKOUT } from '../../config/paths.js';
import { AppError } from '../errors.js';
import { LANGUAGE, say } from './language.js';
import { formatPreview } from './previewText.js';
import { publishAsking } from './publishing.js';
import { withDatabase, withOpenDatabase } from './withDatabase.js';

async function template(path) {
  await (await import('../services/workbook/template.js')).writeTemplate(path);
  console.log(
    say({
      en: `Wrote ${path}. Fill it in, then run "congress import ${path}".`,
      ja: `${path} を書き出しました。記入してから "congress import ${path}" を実行してください。`,
    }),
  );
}

async function importWorkbook(path, { hidden }) {
  const { readWorkbook } = await import('../services/workbook/readWorkbook.js');
  const { formatReport } = await import('../services/workbook/reportText.js');
  const { readAnyImage, saveDraft } = await import('../services/program/drafts.js');
  const storedImage = (name) => withOpenDatabase((db) => readAnyImage(db, name));
  const workbook = await readWorkbook(path, { language: LANGUAGE, hidden, storedImage });
  if (workbook.errors.length > 0) {
    const report = formatReport(workbook, LANGUAGE);
    throw new AppError('invalid_workbook', {
      en: `${report}\nNothing was imported.`,
      ja: `${report}\n何も取り込んでいません。`,
    });
  }
  if (workbook.warnings.length > 0) console.log(`${formatReport(workbook, LANGUAGE)}\n`);
  await withDatabase(async (db) => console.log(formatPreview(await saveDraft(db, workbook))));
  if (workbook.content.congress.id === SAMPLE_CONGRESS_ID) {
    console.log(
      say({
        en: "Caution: this is the sample's congress id, whose password is public. Give a real congress its own.",
        ja: `注意: この大会IDはサンプルのもので、パスワードが公開されています。実際の大会には別のIDを付けてください。`,
      }),
    );
  }
  console.log(
    say({
      en: 'Attendees see nothing of it until you run "congress publish".',
      ja: `"congress publish" を実行するまで、参加者には表示されません。`,
    }),
  );
}

async function bundle() {
  if (!IS_CHECKOUT) {
    throw new AppError('not_a_checkout', {
      en:
        'A store build needs the app\'s source, which an installed package lacks. Run "npx congress bundle" in a ' +
        "checkout of the project, with CONGRESS_DATA_DIR or DATABASE_URL set to this server's data.",
      ja: 'ストア用のビルドにはアプリのソースが必要ですが、インストールしたパッケージには含まれません。プロジェクトのチェックアウトで、CONGRESS_DATA_DIR か DATABASE_URL にこのサーバーのデータを指定し、"npx congress bundle" を実行してください。',
    });
  }
  const { writeBundle } = await import('../services/program/bundle.js');
  const { edition, imageCount } = await withDatabase((db) => writeBundle(db, BUNDLED_PROGRAM_DIR));
  console.log(
    say({
      en: `Wrote version ${edition.version} of ${edition.congressId}, with ${imageCount} images, to ${BUNDLED_PROGRAM_DIR}.`,
      ja: `${edition.congressId} の第${edition.version}版と画像${imageCount}枚を ${BUNDLED_PROGRAM_DIR} に書き出しました。`,
    }),
  );
  if (edition.congressId === SAMPLE_CONGRESS_ID)
    console.log(
      say({
        en: 'This is the sample. Publish your own before a store build.',
        ja: `これはサンプルです。ストア用のビルドの前に、実際のプログラムを公開してください。`,
      }),
    );
}

export function addProgramCommands(program) {
  program
    .command('template <path>')
    .description(say({ en: 'write a workbook to fill in', ja: `記入用のブック（テンプレート）を書き出す` }))
    .action(template);
  program
    .command('import <path>')
    .description(
      say({
        en: 'check a workbook (.xlsx, .zip or a folder of CSV files), store it as the draft and preview the changes',
        ja: `ブック（.xlsx、.zip、または CSV のフォルダー）を検査して下書きに保存し、変更点を表示する`,
      }),
    )
    .addOption(
      new Option(
        '--hidden <choice>',
        say({
          en: 'what to do with hidden rows and sheets',
          ja: `非表示の行とシートを含める（include）か、除く（skip）か`,
        }),
      ).choices(['include', 'skip']),
    )
    .action(importWorkbook);
  program
    .command('publish')
    .description(say({ en: 'publish the draft as the next version', ja: `下書きを次の版として公開する` }))
    .option(
      '-y, --yes',
      say({
        en: 'do not ask, even if it replaces or moves the congress, removes much of it or undoes same-day edits',
        ja: `大会の置き換え、会期の移動、大量の削除、当日の変更の取り消しがあっても確認しない`,
      }),
    )
    .action((options) => withDatabase((db) => publishAsking(db, options)));
  program
    .command('bundle')
    .description(
      say({
        en: "write the published program into the app's assets",
        ja: `公開中のプログラムをアプリの同梱データに書き出す`,
      }),
    )
    .action(bundle);
}

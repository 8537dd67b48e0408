import { InvalidArgumentError } from 'commander';
import { say } from './language.js';
import { publishAsking } from './publishing.js';
import { withDatabase } from './withDatabase.js';

async function exportWorkbook(path) {
  const { savePublished } = await import('../services/program/exporting.js');
  const { version, congressId, imageCount } = await withDatabase((db) => savePublished(db, path));
  console.log(
    say({
      en: `Wrote version ${version} of ${congressId} to ${path}${imageCount ? ', with its images beside it' : ''}. It holds the abstracts, so keep it private.`,
      ja: `${congressId} の第${version}版を ${path} に書き出しました。${imageCount ? '画像は同じフォルダーにあります。' : ''}抄録を含むため、取り扱いに注意してください。`,
    }),
  );
}

// A title must not be able to move the terminal's cursor or add a column.
const describe = ({ version, publishedAt, congressId, by, summary }) =>
  [version, publishedAt, congressId, by ?? '-', say(summary)]
    .map((cell) => String(cell).replace(/\p{Cc}+/gu, ' '))
    .join('\t');

async function listVersions() {
  const history = await import('../services/program/history.js');
  const versions = await withDatabase((db) => history.listVersions(db), { print: console.error });
  console.log(
    versions.map(describe).join('\n') || say({ en: 'Nothing has been published.', ja: 'まだ何も公開されていません。' }),
  );
}

function versionArgument(text) {
  if (/^[1-9]\d{0,8}$/.test(text)) return Number(text);
  throw new InvalidArgumentError(
    say({
      en: 'Give a number that "congress versions" lists.',
      ja: '"congress versions" に出る番号を指定してください。',
    }),
  );
}

export function addHistoryCommands(program) {
  program
    .command('export <file.xlsx>')
    .description(say({ en: 'write the published program as a workbook', ja: '公開中のプログラムをブックに書き出す' }))
    .action(exportWorkbook);
  program
    .command('versions')
    .description(say({ en: 'list who published what and when', ja: 'いつ誰が何を公開したかを一覧する' }))
    .action(listVersions);
  program
    .command('rollback')
    .argument('<version>', say({ en: 'the version to go back to', ja: '戻す先の版' }), versionArgument)
    .description(say({ en: 'publish an earlier version anew', ja: '以前の版を新しい版として公開する' }))
    .option('-y, --yes', say({ en: 'do not ask', ja: '確認しない' }))
    .action((version, { yes }) => withDatabase((db) => publishAsking(db, { version, yes })));
}

// Commander's own words: the titles of its help, and its answers to a mistyped command.

const TITLES = { 'Usage:': '使い方:', 'Arguments:': '引数:', 'Options:': 'オプション:', 'Commands:': 'コマンド:' };
const HELP = '説明を表示する';

const PHRASES = [
  [/^error: /, 'エラー: '],
  [/unknown command ('.*')/, '$1 というコマンドはありません'],
  [/unknown option ('.*')/, '$1 というオプションはありません'],
  [/missing required argument ('.*')|required option ('.*') not specified/, '$1$2 を指定してください'],
  [/option ('.*') argument missing/, '$1 に値を指定してください'],
  [/too many arguments.*/, '引数が多すぎます。空白を含む名前は "…" で囲んでください'],
  [/option ('.*') argument ('.*') is invalid\./, '$1 に $2 は指定できません。'],
  [/command-argument value ('.*') is invalid for argument '.*'\./, '$1 は指定できません。'],
  [/Allowed choices are (.*)\./, '指定できる値: $1'],
  [/\(Did you mean (?:one of )?(.*)\?\)/, '（$1 ではありませんか？）'],
];

/** Subcommands inherit this, if they are added afterwards. */
export const explainInJapanese = (program) =>
  program
    .helpOption('-h, --help', HELP)
    .helpCommand('help [command]', HELP)
    .configureHelp({ styleTitle: (title) => TITLES[title] ?? title })
    .configureOutput({
      outputError: (text, write) => write(PHRASES.reduce((result, [en, ja]) => result.replace(en, ja), text)),
    });

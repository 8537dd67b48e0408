// Files, archives and images.
import { grouped, LIMITS, megabytes } from '../limits.js';
import { kagi, listEn, listJa, quote } from './wording.js';

const SAVE_AS_XLSX = {
  en: 'Open it and save it as "Excel Workbook (.xlsx)".',
  ja: '開いて「Excel ブック（.xlsx）」として保存し直してください。',
};

const sheetOver = (limit, unit) => ({
  en: `The sheet has more than ${grouped(limit)} ${unit.en}. Delete what is not part of the program.`,
  ja: `シートが${grouped(limit)}${unit.ja}を超えています。プログラムに関係のない行や列を削除してください。`,
});

const fileOver = (advice) => ({
  en: ({ name, size, limit }) =>
    `${name ? quote(name) : 'The file'} is ${megabytes(size)}, over the limit of ${megabytes(limit)}. ${advice.en}`,
  ja: ({ name, size, limit }) =>
    `${name ? kagi(name) : 'ファイル'}は ${megabytes(size)} あり、上限の ${megabytes(limit)} を超えています。${advice.ja}`,
});

/** A message that starts with a file's name, which is given whole since a path ends in what matters. */
const aboutFile = (en, ja) => ({ en: ({ name }) => `"${name}" ${en}`, ja: ({ name }) => `「${name}」${ja}` });

export default {
  file_missing: aboutFile(
    'does not exist. Check the spelling of its name.',
    'が見つかりません。名前を確認してください。',
  ),
  file_forbidden: aboutFile(
    'may not be read by this user. Check its permissions.',
    'を読む権限がありません。アクセス権を確認してください。',
  ),
  file_locked: aboutFile(
    'is locked by another program. Close it there.',
    'はほかのソフトで開かれています。閉じてからやり直してください。',
  ),
  file_unreadable: {
    en: ({ name, cause }) => `"${name}" cannot be read (${cause}). Check its name.`,
    ja: ({ name, cause }) => `「${name}」を読めません（${cause}）。名前を確認してください。`,
  },
  not_a_file: aboutFile('is not a file. Name a file.', 'はファイルではありません。ファイルを指定してください。'),
  file_too_large: fileOver({
    en: 'Delete the sheets, columns and pictures that are not part of the program.',
    ja: 'プログラムに関係のないシート・列・画像を削除してください。',
  }),
  single_csv: {
    en: 'A CSV file is only one sheet. Give the path of the folder that holds congress.csv and the other sheets.',
    ja: 'CSV ファイル1つでは、シート1枚分にしかなりません。大会.csv などをまとめたフォルダーを指定してください。',
  },
  folder_without_sheets: {
    en: ({ name }) => `The folder has no CSV sheets. To import ${quote(name)}, give the path of that file.`,
    ja: ({ name }) =>
      `フォルダーに CSV のシートがありません。${kagi(name)}を取り込むには、そのファイルを指定してください。`,
  },

  not_xlsx: {
    en: `The file is not an .xlsx workbook, or it is damaged. ${SAVE_AS_XLSX.en}`,
    ja: `ファイルが .xlsx 形式でないか、壊れています。Excel で${SAVE_AS_XLSX.ja}`,
  },
  other_format: {
    en: ({ format }) => `The file is in the ${format} format, which is not read. ${SAVE_AS_XLSX.en}`,
    ja: ({ format }) => `このファイルは ${format} 形式のため、読み込めません。${SAVE_AS_XLSX.ja}`,
  },
  xls_or_password: {
    en: 'The file is an old .xls workbook, or has a password. Save a copy as .xlsx without a password.',
    ja: '古い .xls 形式か、パスワード付きのファイルです。パスワードなしの .xlsx として保存し直してください。',
  },
  unpacks_too_large: {
    en: ({ limit }) =>
      `The file unpacks to more than ${megabytes(limit)}. Copy the program's cells into a new workbook.`,
    ja: ({ limit }) =>
      `ファイルを展開すると ${megabytes(limit)} を超えます。プログラムのセルだけを新しいブックにコピーしてください。`,
  },
  too_many_files: {
    en: `The file has more than ${grouped(LIMITS.archiveEntries)} files inside. Keep only the program and its images.`,
    ja: `中に${grouped(LIMITS.archiveEntries)}個を超えるファイルが入っています。プログラムと画像だけにしてください。`,
  },
  archive_damaged: {
    en: 'The file is damaged, or is a .zip with a password. Save or pack it again, without a password.',
    ja: 'ファイルが壊れているか、パスワード付きの .zip です。パスワードなしで作り直してください。',
  },
  upload_without_workbook: {
    en: 'There is no .xlsx workbook among the files, and no CSV file named after a sheet, such as congress.csv. Add one.',
    ja: '.xlsx のブックも、大会.csv のようにシート名の付いた CSV ファイルも入っていません。どちらかを入れてください。',
  },
  upload_with_several: {
    en: ({ names }) => `The files hold more than one workbook: ${listEn(names.map(quote))}. Keep only one.`,
    ja: ({ names }) => `ブックが複数入っています: ${listJa(names.map(kagi))}。1つだけにしてください。`,
  },

  csv_control_character: {
    en: ({ line, isNul }) =>
      `Line ${line} of the file holds a ${isNul ? 'NUL byte' : 'control character'}, so the file is damaged or is not plain CSV text. Delete it, or save the workbook as .xlsx.`,
    ja: ({ line }) =>
      `ファイルの${line}行目に、目に見えない制御文字が入っています。その文字を消すか、ブックを .xlsx で保存し直してください。`,
  },
  csv_open_quote: {
    en: ({ row }) =>
      `In row ${row}, a cell that opens with a quotation mark does not end with one, so the rows from there on cannot be told apart. Put the whole cell in "...", and write each " inside it twice.`,
    ja: ({ row }) =>
      `${row}行目に、" で始まって " で終わらないセルがあり、以降の行を区切れません。セル全体を "…" で囲み、中の " は "" と2つ重ねてください。`,
  },
  csv_line_too_long: {
    en: `A line of the file has more than ${grouped(LIMITS.lineLength)} characters. Save the sheet again as CSV.`,
    ja: `${grouped(LIMITS.lineLength)}字を超える行があります。シートを CSV で保存し直してください。`,
  },
  too_many_rows: sheetOver(LIMITS.rows, { en: 'rows', ja: '行' }),
  too_many_columns: sheetOver(LIMITS.columns, { en: 'columns', ja: '列' }),
  too_many_cells: sheetOver(LIMITS.cells, { en: 'cells', ja: 'セル' }),
  too_many_characters: sheetOver(LIMITS.sheetLength, { en: 'characters', ja: '字' }),

  image_outside: aboutFile(
    "is outside the workbook's folder. Copy the image beside the workbook and write its file name.",
    'はブックのフォルダーの外にあります。画像をブックと同じフォルダーに置き、ファイル名を入力してください。',
  ),
  image_not_uploaded: aboutFile(
    'is not among the uploaded files. Check its name, and upload it with the workbook, or both in one .zip.',
    'がアップロードされたファイルにありません。名前を確認し、ブックと一緒に（または1つの .zip にまとめて）アップロードしてください。',
  ),
  image_invalid: aboutFile(
    'is not a PNG, JPEG or WebP image, or it is damaged. Save it again as PNG or JPEG.',
    'は PNG・JPEG・WebP の画像でないか、壊れています。PNG か JPEG で保存し直してください。',
  ),
  image_cut_off: aboutFile(
    'is cut off, so only part of the picture would show. Copy or save it again.',
    'は途中で切れていて、画像の一部しか表示されません。コピーか保存をやり直してください。',
  ),
  image_too_wide: aboutFile(
    `is over ${grouped(LIMITS.imageSide)} pixels long, too much for a phone. Save a smaller copy.`,
    `は一辺が${grouped(LIMITS.imageSide)}ピクセルを超え、スマートフォンには大きすぎます。縮小して保存してください。`,
  ),
  image_too_heavy: fileOver({ en: 'Save a smaller copy.', ja: '縮小して保存してください。' }),
  images_too_heavy: {
    en: `The images come to more than ${megabytes(LIMITS.allImageBytes)} in all. Use fewer or smaller ones.`,
    ja: `画像の合計が ${megabytes(LIMITS.allImageBytes)} を超えています。枚数を減らすか、縮小してください。`,
  },
};

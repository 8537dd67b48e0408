import { mkdir, readFile, symlink, truncate, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { unzipSync, zipSync } from 'fflate';
import { LIMITS } from '../../app/services/workbook/limits.js';
import { readWorkbook } from '../../app/services/workbook/readWorkbook.js';
import {
  contentOf,
  expectRefusal,
  FORMATS,
  importCsv,
  importXlsx,
  pngBytes,
  scratch,
  session,
  talk,
  workbook,
} from '../support/workbookImports.js';
import { writeCsvWorkbook, writeXlsxWorkbook } from '../support/workbooks.js';

async function folderWith(files) {
  const folder = scratch();
  await mkdir(folder);
  for (const [name, bytes] of Object.entries(files)) {
    await mkdir(dirname(join(folder, name)), { recursive: true });
    await writeFile(join(folder, name), bytes);
  }
  return folder;
}

const importFloor = async (folder, image, sheets) =>
  readWorkbook(await writeCsvWorkbook(folder, workbook({ floors: [{ label: '1F', image }], ...sheets })));

describe('images', () => {
  test.each([
    ['CSV', writeCsvWorkbook],
    ['.xlsx', (folder, sheets) => writeXlsxWorkbook(join(folder, 'program.xlsx'), sheets)],
  ])('beside a %s workbook are stored once, under their content', async (_format, write) => {
    const folder = await folderWith({
      'map.png': pngBytes(800, 600),
      '図/copy.PNG': pngBytes(800, 600),
      ['ガイド.png'.normalize('NFD')]: pngBytes(3, 2),
    });
    const sheets = workbook({
      floors: [{ label: '1F', image: 'map.png' }],
      rooms: [{ nameJa: '第1会場', floor: '１ｆ', x: '1E-01', y: '０．２', w: '35%', h: '0,4' }],
      guide: [{ kind: 'アクセス', titleJa: '交通', bodyJa: '駅から\n5分', images: '図\\copy.PNG; ガイド.png' }],
    });
    const result = await readWorkbook(await write(folder, sheets));
    const { floorMaps, rooms, guidePages, imageSizes } = contentOf(result);
    const urls = result.images.map(({ name }) => `/images/${name}`);
    expect(result.images.map(({ bytes }) => bytes)).toEqual([pngBytes(800, 600), pngBytes(3, 2)]);
    expect(imageSizes).toEqual({ [urls[0]]: { width: 800, height: 600 }, [urls[1]]: { width: 3, height: 2 } });
    expect(floorMaps).toEqual([{ id: rooms[0].floorMapId, floorLabel: '1F', floorLabelEn: '', imageUrl: urls[0] }]);
    expect(rooms[0].hotspot).toEqual({ x: 0.1, y: 0.2, w: 0.35, h: 0.4 });
    expect(guidePages).toEqual([
      {
        id: 'access-1',
        kind: 'access',
        kindName: '',
        titleJa: '交通',
        titleEn: '',
        bodyJa: '駅から\n5分',
        bodyEn: '',
        imageUrls: urls,
      },
    ]);
  });

  test("cannot come from outside the workbook's folder", async () => {
    const outer = await folderWith({ 'private.png': pngBytes(1, 1), 'book/keep': '' });
    const folder = join(outer, 'book');
    await symlink(join(outer, 'private.png'), join(folder, 'link.png'));
    await symlink(outer, join(folder, 'up'));
    for (const image of [
      '../private.png',
      '..\\private.png',
      '../absent.png',
      join(outer, 'private.png'),
      'C:\\map.png',
      'link.png',
      'up/private.png',
    ]) {
      expectRefusal(await importFloor(folder, image), { row: 2, column: 'image' }, "outside the workbook's folder");
    }
  });

  test.each([
    ['absent.png', 'does not exist'],
    ['sub', 'not a file'],
    ['drawing.png', 'not a PNG, JPEG or WebP'],
    ['cut.png', 'damaged'],
    ['poster.png', '8,192 pixels'],
    ['heavy.png', 'over the limit of 10 MB'],
  ])('%s is refused', async (image, cause) => {
    const folder = await folderWith({
      'sub/a': '',
      'drawing.png': '<svg width="1" height="1"/>',
      'cut.png': pngBytes(1, 1).subarray(0, 10),
      'poster.png': pngBytes(9000, 10),
      'heavy.png': '',
    });
    await truncate(join(folder, 'heavy.png'), LIMITS.imageBytes + 1);
    expectRefusal(await importFloor(folder, image), { column: 'image' }, cause);
  });

  test.each([
    [{ x: 120 }, 'x', 'not pixels'],
    [{ h: '' }, 'h', 'all of x, y, w and h'],
    [{ w: 0.9 }, 'w', 'runs off the map'],
    [{ floor: '2F' }, 'floor', 'not in the floors'],
    [{ floor: '' }, 'floor', 'no floor'],
  ])('a room placed with %j is refused', async (cells, column, cause) => {
    const rooms = [{ nameJa: '第1会場', floor: '1F', x: 0.5, y: 0.5, w: 0.5, h: 0.5, ...cells }];
    expectRefusal(
      await importFloor(await folderWith({ 'a.png': pngBytes(1, 1) }), 'a.png', { rooms }),
      { column },
      cause,
    );
  });
});

describe('limits', () => {
  test.each(FORMATS)('cell length and columns in %s', async (_format, importSheets) => {
    const withAbstract = (length) => workbook({ talks: [talk({ abstractJa: 'あ'.repeat(length) })] });
    expect((await importSheets(withAbstract(LIMITS.cellLength))).abstracts[0].bodyJa).toHaveLength(LIMITS.cellLength);
    expectRefusal(
      await importSheets(withAbstract(LIMITS.cellLength + 1)),
      { row: 2, column: 'abstractJa' },
      '20,000 characters',
    );
    expectRefusal(await importSheets(workbook({ talks: [Array(LIMITS.columns + 1).fill('x')] })), {}, '500 columns');
  });

  test('the length of a line', async () => {
    expectRefusal(
      await importCsv(workbook({ talks: [['x'.repeat(LIMITS.lineLength + 1)]] })),
      {},
      '1,000,000 characters',
    );
  });

  test('rows', async () => {
    expectRefusal(
      await importCsv(workbook({ people: Array(LIMITS.rows + 1).fill(['x']) })),
      { sheet: 'people.csv' },
      '100,000 rows',
    );
  });

  test.each(['talks.csv', 'program.xlsx'])('the size of %s', async (name) => {
    const folder = await writeCsvWorkbook(await folderWith({ [name]: '' }), workbook());
    await truncate(join(folder, name), LIMITS.fileBytes + 1);
    expectRefusal(
      await readWorkbook(name.endsWith('.csv') ? folder : join(folder, name)),
      {},
      'over the limit of 64 MB',
    );
  });

  test('unpacked size, from what the archive declares', async () => {
    const path = await writeXlsxWorkbook(scratch('.xlsx'), workbook());
    const bytes = Buffer.from(zipSync(unzipSync(await readFile(path)), { level: 0 }));
    const SIZE_BEFORE_NAME = 22;
    bytes.writeUInt32LE(LIMITS.unpackedBytes, bytes.lastIndexOf('xl/styles.xml') - SIZE_BEFORE_NAME);
    await writeFile(path, bytes);
    expectRefusal(await readWorkbook(path), {}, 'unpacks to more than 128 MB');
  });

  test('text that a small .xlsx file repeats in many cells', async () => {
    const abstractJa = 'a'.repeat(LIMITS.cellLength);
    const talks = Array.from({ length: LIMITS.sheetLength / LIMITS.cellLength }, (_, index) =>
      talk({ id: `T${index}`, abstractJa }),
    );
    expectRefusal(await importXlsx(workbook({ talks })), { sheet: 'talks' }, '40,000,000 characters');
  });
});

test('a session may list 200 rooms, and no more', async () => {
  const inRooms = (length) =>
    importCsv(workbook({ sessions: [session({ room: Array.from({ length }, (_, i) => `R${i}`).join(';') })] }));
  expect(contentOf(await inRooms(200)).rooms).toHaveLength(200);
  expectRefusal(await inRooms(201), { row: 2, column: 'room' }, 'more than 200 rooms');
});

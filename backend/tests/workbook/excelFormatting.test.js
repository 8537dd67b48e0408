import {
  contentOf,
  expectRefusal,
  importEdited,
  importXlsx,
  rich,
  session,
  talk,
  withTalk,
  workbook,
} from '../support/workbookImports.js';

const inFont = (name, text) => ({ text, font: { name } });
const underlined = (text) => ({ text, font: { underline: true } });
const abstractOf = async (abstractJa, adjust) =>
  (await importXlsx(withTalk({ abstractJa }), adjust)).abstracts[0].bodyJa;
const cellFont = (font) => (book) => (book.getWorksheet('talks').getCell('D2').font = font);
const talkIds = (result) => contentOf(result).talks.map(({ id }) => id);

describe('fonts', () => {
  test('Symbol is read as it is drawn, in a run, in a first run and in a whole cell', async () => {
    const text = rich(
      '5 ',
      inFont('Symbol', 'm'),
      'g/kg/min、',
      inFont('Symbol', '\uf062'),
      '遮断薬、',
      inFont('Symbol', '³50%'),
    );
    expect(await abstractOf(text)).toBe('5 μg/kg/min、β遮断薬、≥50%');
    expect(await abstractOf(rich('D', inFont('Arial', 'HR')), cellFont({ name: 'Symbol' }))).toBe('ΔHR');
    expect(await abstractOf('a遮断薬', cellFont({ name: 'Symbol' }))).toBe('α遮断薬');
  });

  test("a first run takes its italics from the cell's font", async () => {
    expect(await abstractOf(rich('In vivo', inFont('Arial', ' study')), cellFont({ italic: true }))).toBe(
      '<I>In vivo</I> study',
    );
  });

  test('a picture font, and a symbol that has lost its font, are warned of', async () => {
    for (const abstractJa of [rich('前', inFont('Wingdings', 'à'), '後'), '前\uf06d後']) {
      const { warnings } = await importXlsx(withTalk({ abstractJa }));
      expect(warnings).toContainEqual(expect.objectContaining({ cell: 'D2', params: { near: '前□後' } }));
    }
  });

  test('a sign that is underlined alone gains its bar, and emphasis changes nothing', async () => {
    const signs = rich(
      underlined('>'),
      '65、p',
      underlined('<'),
      '0.05、70',
      underlined('+'),
      '5、',
      underlined('＞'),
      '3',
    );
    expect(await abstractOf(signs)).toBe('≥65、p≤0.05、70±5、≧3');
    expect(await abstractOf(rich('有意 ', underlined('p'), underlined('<'), underlined('0.05')))).toBe('有意 p<0.05');
  });
});

test.each([
  [2, '"P-"00;@', 'P-02'],
  [2, '[DBNum3]"第"0"会場"', '第２会場'],
  [12, '[DBNum1][$-411]"第"General"会場"', '第十二会場'],
  [102, '0\\-00', '1-02'],
  ['7b', '"O-"@', 'O-7b'],
  [1001, '#,##0_);[Red](#,##0)', '1001'],
  [7, '0.00', '7'],
])('%j formatted as %s is %s', async (value, numFmt, number) => {
  expect(contentOf(await importXlsx(withTalk({ number: { value, numFmt } }))).talks[0].number).toBe(number);
});

test('a look-up of an empty cell is empty', async () => {
  const lookUp = { formula: 'VLOOKUP(A2,元!A:C,2,FALSE)', result: 0 };
  const cells = { titleEn: lookUp, abstractJa: lookUp, start: { value: lookUp, numFmt: 'h:mm' } };
  expect(contentOf(await importXlsx(withTalk(cells))).talks[0]).toMatchObject({
    titleEn: '',
    hasAbstract: false,
    start: null,
  });
  expectRefusal(await importXlsx(withTalk({ titleJa: lookUp })), { column: 'titleJa' }, 'empty');
  expectRefusal(await importXlsx(withTalk({ titleEn: 0 })), { column: 'titleEn' }, 'only 0');
});

describe('what is hidden', () => {
  const sheets = workbook({ talks: ['T1', 'T2', 'T3', 'T4', 'T5'].map((id) => talk({ id })) });
  const hideRows = (book) => [3, 4, 6].forEach((row) => (book.getWorksheet('talks').getRow(row).hidden = true));
  const hideSheet = (book) => (book.getWorksheet('talks').state = 'hidden');

  test('is refused until staff choose', async () => {
    expectRefusal(await importXlsx(sheets, hideRows), { code: 'hidden_rows', sheet: 'talks', row: 3 }, '3–4, 6');
    expectRefusal(await importXlsx(sheets, hideSheet), { code: 'hidden_sheet', sheet: 'talks' }, '--hidden skip');
  });

  test('is included or skipped as they choose', async () => {
    expect(talkIds(await importXlsx(sheets, hideRows, { hidden: 'skip' }))).toEqual(['T1', 'T4']);
    expect(talkIds(await importXlsx(sheets, hideSheet, { hidden: 'skip' }))).toEqual([]);
    for (const hide of [hideRows, hideSheet]) {
      expect(talkIds(await importXlsx(sheets, hide, { hidden: 'include' }))).toHaveLength(5);
    }
  });

  test('needs no choice if it is a column, an empty row or a sheet that is not read', async () => {
    const result = await importXlsx({ ...sheets, 会計: [['a']] }, (book) => {
      book.getWorksheet('talks').getColumn(1).hidden = true;
      Object.assign(book.getWorksheet('talks').getRow(9), { hidden: true, values: [' '] });
      book.getWorksheet('会計').state = 'hidden';
    });
    expect(talkIds(result)).toHaveLength(5);
  });
});

describe('a conditional format that strikes text', () => {
  const importRuled = (rule, cells, font = { strike: true }) =>
    importXlsx(workbook({ talks: [talk({ withdrawn: '' }), talk({ id: 'T2', ...cells })] }), (book) =>
      book.getWorksheet('talks').addConditionalFormatting({ ref: 'A2:D999', rules: [{ ...rule, style: { font } }] }),
    );
  const when = (formula) => ({ type: 'expression', formulae: [formula] });

  test('counts where its comparison holds', async () => {
    expectRefusal(await importRuled(when('$A2="t2"')), { row: 3 }, 'struck through');
    expectRefusal(
      await importRuled({ type: 'cellIs', operator: 'equal', formulae: ['"T2"'] }),
      { cell: 'A3' },
      'struck',
    );
    expect(talkIds(await importRuled(when('$A2="T9"')))).toHaveLength(2);
    expect(talkIds(await importRuled(when('$D2<>""'), { withdrawn: '○' }))).toHaveLength(2);
  });

  test('is named once if it cannot be worked out, unlike one that only colors', async () => {
    const rule = when('COUNTIF(不採択!A:A,$A2)');
    expectRefusal(await importRuled(rule), { code: 'strike_rule_unknown' }, '"COUNTIF(不採択!A:A,$A2)" on "A2:D999"');
    expect(talkIds(await importRuled(rule, {}, { bold: true }))).toHaveLength(2);
  });

  test("is found in Excel 2010's extension", async () => {
    const rule =
      '<x14:cfRule type="expression"><xm:f>元!$A2=1</xm:f><x14:dxf><font><strike/></font></x14:dxf></x14:cfRule>';
    const extension = `<extLst><x14:conditionalFormatting>${rule}<xm:sqref>B2</xm:sqref></x14:conditionalFormatting></extLst>`;
    const result = await importEdited(workbook(), (xml) =>
      xml.replace(/(r="G2".*)(?=<\/worksheet>)/, (all) => all + extension),
    );
    expectRefusal(result, { cell: 'B2' }, '元!$A2=1');
  });
});

test('bands and totals are passed over, and a half-typed row is not', async () => {
  const line = (cells) => Object.values(session(cells));
  const sessions = [
    Object.keys(session()),
    ['第1日目 7月17日（土）'],
    line(),
    ['ポスター会場'],
    line({ id: 'S2', room: '' }),
    ['合計', 2],
  ];
  const result = await importXlsx(workbook({ sessions }), (book) => book.getWorksheet('sessions').mergeCells('A4:G4'));
  expect(contentOf(result).sessions.map(({ id }) => id)).toEqual(['S1', 'S2']);
  expect(result.warnings).toMatchObject([{ code: 'band_passed_over', row: 4 }]);
  expect((await importXlsx(workbook({ sessions }))).errors[0]).toMatchObject({ row: 4 });
});

describe('as other spreadsheet programs save it', () => {
  const replaceCell = (xml, address, type, value) =>
    xml.replace(new RegExp(`<c r="${address}".*?</c>`), `<c r="${address}" t="${type}"><v>${value}</v></c>`);

  test("one space in the sheet's last row", async () => {
    const last = '<row r="1048576"><c r="A1048576" t="inlineStr"><is><t> </t></is></c></row></sheetData>';
    expect(talkIds(await importEdited(withTalk(), (xml) => xml.replace('</sheetData>', last)))).toEqual(['T1']);
  });

  test('a raw CRLF is one line break', async () => {
    const result = await importEdited(withTalk(), (xml) => xml.replace('運動療法', '一_x000D_\r\n二\r\n&#x20BB7;'));
    expect(contentOf(result).talks[0].titleJa).toBe('一\n二\n𠮷');
  });

  test("Apple Numbers' custom formats have low ids", async () => {
    const sessions = [session({ id: { value: 7, numFmt: '000' }, date: { value: 46585, numFmt: 'yyyy/mm/dd' } })];
    const result = await importEdited(workbook({ sessions }), (xml) =>
      xml.replaceAll('"164"', '"14"').replaceAll('"165"', '"59"'),
    );
    expect(contentOf(result).sessions[0]).toMatchObject({ id: '007', start: '2027-07-17T09:00:00+09:00' });
  });

  test('Strict OOXML writes times in ISO 8601', async () => {
    const result = await importEdited(workbook(), (xml) =>
      replaceCell(
        replaceCell(replaceCell(xml, 'E2', 'd', '2027-07-17'), 'F2', 'd', '14:29:59.99999'),
        'G2',
        'd',
        'PT27H0M0S',
      ),
    );
    expect(contentOf(result).sessions[0]).toMatchObject({
      start: '2027-07-17T14:30:00+09:00',
      end: '2027-07-18T03:00:00+09:00',
    });
  });

  test('rows and cells without an address follow one another', async () => {
    const result = await importEdited(withTalk(), (xml) => xml.replace(/<(c|row) r="\w+"/g, '<$1'));
    expect(result).toEqual(await importXlsx(withTalk()));
  });
});

import {
  createTableGrid,
  importTable,
  parseTableText,
  resolveTableDensity,
  suggestImportSettings,
} from '../../src';

import { importText } from './importText';

const EXPECTED_ROWS = [
  { draftM: 1.13, tonnes: 991.6 },
  { draftM: 1.14, tonnes: 1000.1 },
  { draftM: 1.15, tonnes: 1008.5 },
];
const DATA_TEXT = '113;991.6\n114;1000.1\n115;1008.5';

test.each([
  ['commas', 'Draft,Displacement\n1.13,991.6\n1.14,1000.1\n1.15,1008.5\n'],
  ['decimal commas', '1,13;991,6\n1,14;1.000,1\n1,15;1.008,5'],
  ['quoted thousands', '1.13,991.6\n1.14,"1,000.1"\n1.15,"1,008.5"'],
  ['thousands spaces', '113\t991,6\n114\t1 000,1\n115\t1\u202f008,5'],
  ['thousands apostrophes', "113;991.6\n114;1'000.1\n115;1’008.5"],
  ['mixed decimal separators', '1.13;991,6\n1,14;1000.1\n1.15;1008,5'],
  ['aligned columns', 'Draft (cm)  Displacement in t\n 113   991,6\n 114  1000,1\n 115  1008,5'],
  ['units in the cells', '113 cm,991.6 t\n114 cm,1000.1 t\n115 cm,1008.5 t'],
  ['a byte order mark and mixed line ends', '\ufeff113;991.6\r\n114;1000.1\r115;1008.5\n'],
  ['descending order', '115;1008.5\n114;1000.1\n113;991.6'],
  ['a row appended out of order', '113;991.6\n115;1008.5\n114;1000.1'],
  ['properties above the header', `Length;85;Breadth;9.5\nYear;1998\nDraft;Tonnes\n${DATA_TEXT}`],
  ['a title and no header', `RB 204\n${DATA_TEXT}`],
  ['a row of units', `Draft;Displacement\ncm;-\n${DATA_TEXT}`],
  ['a total', `${DATA_TEXT}\nTotal;3000.2`],
  ['a header on each page', 'cm;t\n113;991.6\nPage 2\ncm;t\n114;1000.1\n115;1008.5'],
  ['ditto marks in an extra column', '113;991.6;"\n114;1000.1;"\n115;1008.5;"'],
])('reads a table with %s', (_, text) => {
  expect(importText(text)).toMatchObject({ status: 'valid', rows: EXPECTED_ROWS, warnings: [] });
});

test('reads a sparse worksheet of numbers, text and formula results', () => {
  const grid = createTableGrid([
    [null, 'Draft', 'Displacement'],
    undefined,
    [null, 1.1300000000000008, 991.6],
    [null, ' 1,14 ', 1000.1],
    [undefined, 1.15, '1008.5'],
  ]);

  const result = importTable(grid, suggestImportSettings(grid));

  expect(result).toMatchObject({ rows: EXPECTED_ROWS, rowNumbers: [3, 4, 5] });
});

test('counts a header cell of two lines as one row', () => {
  const grid = parseTableText(`"Draft\n(cm)";Tonnes\n\n${DATA_TEXT}`);

  expect(grid.map(({ rowNumber }) => rowNumber)).toEqual([1, 3, 4, 5]);
});

test('reports the skipped titles, header and footer', () => {
  const result = importText(`RB 204\n\nDraft;Tonnes\n${DATA_TEXT}\nSigned;A. Visser`);

  expect(result).toHaveProperty('skippedRows', [
    { rowNumber: 1, cells: ['RB 204'] },
    { rowNumber: 3, cells: ['Draft', 'Tonnes'] },
    { rowNumber: 7, cells: ['Signed', 'A. Visser'] },
  ]);
});

test('gives a slope warning the source row number', () => {
  const result = importText('RB 204\n\ncm;t\n50;400\n51;408\n52;410\n53;424\n54;432');

  expect(result).toMatchObject({ warnings: [{ rowIndex: 2, rowNumber: 6 }] });
});

describe.each([
  'l12;983.2',
  'abc;983.2',
  ';983.2',
  '112;',
  '112;n/a',
  '112;9.8.3',
  '1l2;98e.x',
  '112 983.2',
  '#REF!;#REF!',
  '?;?',
  ';;112;983.2',
])('the damaged row %p', (line) => {
  test.each([
    ['first', `${line}\n${DATA_TEXT}`, 1],
    ['below the header', `Draft;Tonnes\n${line}\n${DATA_TEXT}`, 2],
    ['last', `${DATA_TEXT}\n${line}`, 4],
  ])('is refused when it is %s', (_, text, rowNumber) => {
    const expectedProblem = expect.objectContaining({ code: 'unreadable_cell', rowNumber });

    expect(importText(text)).toHaveProperty('problems.0', expectedProblem);
  });
});

test.each([
  [
    'cm;t\n50;400\n\n50;408\n52;416',
    { code: 'duplicate_draft', rowNumber: 4, previousRowNumber: 2 },
  ],
  ['50;400\n51;408\n25;416\n53;424', { code: 'falling_draft', rowNumber: 3 }],
  ['50;400\n51;308\n52;416', { code: 'falling_displacement', rowNumber: 2, value: 308 }],
  ['53;424\n52;316\n51;408\n50;400', { code: 'falling_displacement', rowNumber: 2 }],
  ['cm;t\n50;-400\n51;408', { code: 'out_of_range', rowNumber: 2, field: 'tonnes' }],
  ['50;400\n51;1e999\n52;416', { code: 'unreadable_cell', rowNumber: 2, text: '1e999' }],
  ['Draft (ft);Tonnes\n2;400\n3;600', { code: 'unsupported_unit', field: 'draftM', unit: 'ft' }],
  ['Draft;Tonnes\nmm;\n500;400\n510;408', { code: 'unsupported_unit', unit: 'mm' }],
  ['Draft,Tonnes\n50,400\n51,408,5', { code: 'unreadable_cell', rowNumber: 3, text: '408, 5' }],
  ['Draft;Short tons\n2;400\n3;600', { code: 'unsupported_unit', unit: 'short tons' }],
  ['Draft;Tonnes\n50;400', { code: 'too_few_rows' }],
  ['', { code: 'too_few_rows' }],
])('refuses %j with %j', (text, problem) => {
  expect(importText(text)).toMatchObject({ status: 'invalid', problems: [problem] });
});

test('refuses one column for both fields', () => {
  const result = importText(DATA_TEXT, { displacementColumnIndex: 0 });

  expect(result).toMatchObject({ problems: [{ code: 'same_column' }] });
});

test.each([
  [5000, { status: 'valid' }],
  [5001, { problems: [{ code: 'too_many_rows', maxRowCount: 5000 }] }],
  [20_000, { problems: [{ code: 'too_many_rows', maxRowCount: 5000 }] }],
])('answers %d rows with %j', (length, expectedResult) => {
  const lines = Array.from({ length }, (_, index) => `${index};${index * 8}`);

  expect(importText(lines.join('\n'))).toMatchObject(expectedResult);
});

describe('a number with two readings', () => {
  const text = '150;1,250\n151;1,260';

  test('raises a question', () => {
    expect(importText(text)).toEqual({
      status: 'ambiguous',
      question: { rowNumber: 1, text: '1,250', values: { '.': 1250, ',': 1.25 } },
    });
  });

  test('follows the answer', () => {
    expect(importText(text, { decimalSeparator: '.' })).toHaveProperty('rows.0', {
      draftM: 1.5,
      tonnes: 1250,
    });
  });

  test('follows the separator of the other cells', () => {
    expect(importText('1,50;1.250\n1,51;1.260')).toHaveProperty('rows.0.tonnes', 1250);
  });

  test('is not decided by one mistyped cell', () => {
    expect(importText(`${text}\n152;1,27`).status).toBe('ambiguous');
  });
});

test.each([
  ['m3', 1],
  ['t', 1.025],
] as const)('stores a table in %s at density %d when 1.025 is entered', (unit, expectedDensity) => {
  expect(resolveTableDensity(unit, 1.025)).toBe(expectedDensity);
});

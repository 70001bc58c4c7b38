import fc from 'fast-check';

import { displacementTableSchema, parseInput } from '../../src';
import { PROPERTY_OPTIONS } from '../helpers';

import { importText } from './importText';

type Column = 'counter' | 'draft' | 'rate' | 'tonnes' | 'note';

const HEADERS: Record<Column, string>[] = [
  { counter: 'No.', draft: 'Draft', rate: 'TPC', tonnes: 'Displacement', note: 'Remark' },
  { counter: 'Nr', draft: 'Diepgang', rate: 'Ton per cm', tonnes: 'Verplaatsing', note: 'Notitie' },
  { counter: 'Nr.', draft: 'Tiefgang', rate: 't/cm', tonnes: 'Verdrängung', note: 'Bemerkung' },
  { counter: 'N°', draft: 'Enfoncement', rate: 't par cm', tonnes: 'Déplacement', note: 'Note' },
];

const tableArbitrary = fc
  .record({
    firstCm: fc.integer({ min: 10, max: 150 }),
    stepCm: fc.constantFrom(1, 2, 5),
    hundredthsPerCm: fc.integer({ min: 300, max: 2500 }),
    length: fc.integer({ min: 5, max: 50 }),
  })
  .map(({ firstCm, stepCm, hundredthsPerCm, length }) =>
    Array.from({ length }, (_, index) => {
      const draftCm = firstCm + index * stepCm;
      return { draftM: draftCm / 100, tonnes: (draftCm * hundredthsPerCm) / 100 };
    }),
  );

const formatArbitrary = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t'),
  locale: fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH'),
  useGrouping: fc.boolean(),
  draftFactor: fc.constantFrom(1, 100),
  columns: fc.constantFrom<Column[]>(
    ['draft', 'tonnes'],
    ['tonnes', 'draft'],
    ['counter', 'draft', 'tonnes'],
    ['draft', 'counter', 'tonnes'],
    ['rate', 'draft', 'tonnes', 'note'],
    ['counter', 'draft', 'rate', 'tonnes'],
  ),
  header: fc.constantFrom(null, null, ...HEADERS),
  titles: fc.subarray(['Barge RB 204', 'Measured in 1998, Rotterdam', '']),
  isDescending: fc.boolean(),
  prefix: fc.constantFrom('', '\ufeff'),
  lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
  hasEmptyRows: fc.boolean(),
});

type ValueOf<T> = T extends fc.Arbitrary<infer Value> ? Value : never;
type Format = ValueOf<typeof formatArbitrary>;

function formatRecords(rows: ValueOf<typeof tableArbitrary>, format: Format) {
  const numberFormat = new Intl.NumberFormat(format.locale, {
    useGrouping: format.useGrouping,
    minimumFractionDigits: 2,
  });
  return (format.isDescending ? rows.toReversed() : rows).map(({ draftM, tonnes }, index) => ({
    counter: String(index + 1),
    draft: numberFormat.format(draftM * format.draftFactor),
    rate: numberFormat.format(tonnes / draftM / 100),
    tonnes: numberFormat.format(tonnes),
    note: 'checked',
  }));
}

function formatText(records: Record<Column, string>[], format: Format) {
  const { delimiter, columns, header, titles, prefix, lineEnd, hasEmptyRows } = format;
  const quoteCell = (cell: string) => (cell.includes(delimiter) ? `"${cell}"` : cell);
  const lines = (header ? [header, ...records] : records).map((record) =>
    columns.map((column) => quoteCell(record[column])).join(delimiter),
  );
  return prefix + [...titles, ...lines].join(lineEnd.repeat(hasEmptyRows ? 2 : 1));
}

test('reads the same table from every saved form', () => {
  const property = fc.property(tableArbitrary, formatArbitrary, (rows, format) => {
    const result = importText(formatText(formatRecords(rows, format), format));

    expect(result).toMatchObject({ status: 'valid', rows, warnings: [] });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('refuses one unreadable cell by its row number, wherever it is', () => {
  const damageArbitrary = fc.record({
    position: fc.constantFrom(0, 1, -2, -1),
    column: fc.constantFrom('draft', 'tonnes'),
    text: fc.constantFrom('', '1O5', 'l2', '1.2.3', 'n/a', 'unknown', '#DIV/0!', '-'),
  });

  const property = fc.property(
    tableArbitrary,
    formatArbitrary,
    damageArbitrary,
    (rows, format, { position, column, text }) => {
      const records = formatRecords(rows, format);
      const record = records.at(position)!;
      record[column] = text;
      const rowNumber = format.titles.length + (format.header ? 2 : 1) + records.indexOf(record);

      const result = importText(formatText(records, { ...format, hasEmptyRows: false }));

      expect(result).toMatchObject({ problems: [{ code: 'unreadable_cell', rowNumber, text }] });
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test('answers arbitrary text with a table that the server accepts, a problem or a question', () => {
  const unit = fc.constantFrom(...'0123456789.,;\t\n\n "-e\0', 'cm', 'Draft', '1;2\n', '3;40\n');

  const property = fc.property(fc.string({ unit, maxLength: 30 }), (text) => {
    const result = importText(text);

    if (result.status === 'valid')
      expect(parseInput(displacementTableSchema, result).rows).toEqual(result.rows);
    else if (result.status === 'invalid') expect(result.problems).not.toEqual([]);
    else expect(text).toContain(result.question.text);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

import { importText } from './importText';

const LINE_COUNT = 20;

/** Returns the draft and the displacement of a hull that widens towards its deck. */
function buildCells(draftCm: number) {
  return [draftCm, Math.round(draftCm * 80 + draftCm ** 2 / 50) / 10] as const;
}

function buildRows(firstDraftCm: number, length: number) {
  return Array.from({ length }, (_, index) => {
    const [draftCm, tonnes] = buildCells(firstDraftCm + index);
    return { draftM: draftCm / 100, tonnes };
  });
}

function buildText(buildLine: (index: number) => unknown[]) {
  return Array.from({ length: LINE_COUNT }, (_, index) => buildLine(index).flat().join(';')).join(
    '\n',
  );
}

describe('blocks side by side', () => {
  test.each([
    ['no header', ''],
    ['one header', 'Draft;Displacement'],
    ['a repeated header', 'Draft;Displacement;Draft;Displacement'],
    ['a numbered header', 'Draft;Displacement;Draft2;Displacement2'],
    ['properties above the header', 'Length;85;Breadth;9.5\ncm;t;cm;t'],
  ])('are read whole with %s', (_, header) => {
    const text = buildText((index) => [buildCells(50 + index), buildCells(70 + index)]);

    expect(importText(`${header}\n${text}`)).toHaveProperty('rows', buildRows(50, 40));
  });

  test.each<[string, (index: number) => unknown[]]>([
    ['drafts that count from 1', (index) => [1, 21, 41].map((cm) => buildCells(cm + index))],
    ['drafts that run across', (index) => [1, 2, 3].map((cm) => buildCells(cm + 3 * index))],
    ['descending drafts', (index) => [60, 40, 20].map((cm) => buildCells(cm - index))],
    ['an extra column each', (index) => [1, 21, 41].map((cm) => [...buildCells(cm + index), 8])],
    ['swapped columns', (index) => [1, 21, 41].map((cm) => buildCells(cm + index).toReversed())],
  ])('are read whole with %s', (_, buildLine) => {
    expect(importText(buildText(buildLine))).toHaveProperty('rows', buildRows(1, 60));
  });

  test('are read by their drafts, not by their row counters', () => {
    const text = buildText((index) =>
      [0, 20].map((start) => [start + index + 1, ...buildCells(50 + start + index)]),
    );

    expect(importText(text)).toHaveProperty('rows', buildRows(50, 40));
  });

  test('include a last block of one row', () => {
    const text = buildText((index) => [buildCells(50 + index), index === 0 ? buildCells(70) : []]);

    expect(importText(text)).toHaveProperty('rows', buildRows(50, 21));
  });

  test('are refused by the row number of an unreadable cell in the second block', () => {
    const text = buildText((index) => [
      buildCells(50 + index),
      index === 2 ? [72, '58G.4'] : buildCells(70 + index),
    ]);

    expect(importText(text)).toMatchObject({ problems: [{ rowNumber: 3, text: '58G.4' }] });
  });
});

test.each([
  ['the immersion and deadweight', 'Immersion;Deadweight', (index: number) => [index, index * 8]],
  ['feet and short tons', '', (index: number) => [(50 + index) / 30, 100 + index * 9]],
  ['hydrostatic particulars', '', (index: number) => [38 + index / 100, 300 - index]],
])('does not read %s as a further block', (_, header, buildExtraCells) => {
  const text = buildText((index) => [buildCells(50 + index), buildExtraCells(index)]);

  const result = importText(`Draft;Displacement;${header}\n${text}`);

  expect(result).toHaveProperty('rows', buildRows(50, LINE_COUNT));
});

test.each(['', 'cm;0;2;4;6;8'])(
  'refuses a row per decimetre with a column per step, below the header %j',
  (header) => {
    const text = buildText((index) => [
      index * 10,
      [0, 2, 4, 6, 8].map((cm) => buildCells(index * 10 + cm)[1]),
    ]);

    expect(importText(`${header}\n${text}`)).toHaveProperty('problems', [
      { code: 'matrix_layout' },
    ]);
  },
);

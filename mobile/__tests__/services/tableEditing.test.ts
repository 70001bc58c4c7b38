import { LIMITS } from '@bargemark/domain';

import {
  applyTableEdit,
  createEditState,
  type TableEdit,
} from '../../services/organization/tableEditing';

const FIRST_ROW = { draftM: 1, tonnes: 500 };
const SECOND_ROW = { draftM: 2, tonnes: 1500 };
const APPLY = { type: 'applyInput' } as const;
const SELECT_FIRST_ROW = { type: 'selectRow', row: FIRST_ROW } as const;

function typeRow(draftText: string, tonnesText: string): TableEdit[] {
  return [
    { type: 'changeText', field: 'draftM', text: draftText },
    { type: 'changeText', field: 'tonnes', text: tonnesText },
  ];
}

function applyEdits(edits: TableEdit[], rows = [FIRST_ROW, SECOND_ROW]) {
  return edits.reduce(applyTableEdit, createEditState(rows));
}

test('inserts a new row in the order of its draft', () => {
  const { rows } = applyEdits([...typeRow('1,5', '1.000,5'), APPLY]);

  expect(rows).toEqual([FIRST_ROW, { draftM: 1.5, tonnes: 1000.5 }, SECOND_ROW]);
});

test('moves a selected row to its new draft', () => {
  const { rows } = applyEdits([SELECT_FIRST_ROW, ...typeRow('3', '2500'), APPLY]);

  expect(rows).toEqual([SECOND_ROW, { draftM: 3, tonnes: 2500 }]);
});

test('deletes the selected row', () => {
  const { rows } = applyEdits([SELECT_FIRST_ROW, { type: 'deleteRow' }]);

  expect(rows).toEqual([SECOND_ROW]);
});

test('keeps the same row array while text is typed', () => {
  const initialRows = [FIRST_ROW, SECOND_ROW];

  const { rows } = applyEdits([SELECT_FIRST_ROW, ...typeRow('1', '510')], initialRows);

  expect(rows).toBe(initialRows);
});

test('scrolls to the first row at or above a typed draft', () => {
  const { scrollTarget } = applyEdits(typeRow('1.5', ''));

  expect(scrollTarget).toBe(SECOND_ROW);
});

test('refuses the draft of another row by its number', () => {
  const { input } = applyEdits([SELECT_FIRST_ROW, ...typeRow('2.00', '510'), APPLY]);

  expect(input.errors.draftM).toBe('Row 2 has this draft');
});

test('does not guess what a typed 1,250 t means', () => {
  const { rows, input } = applyEdits([...typeRow('1.75', '1,250'), APPLY]);

  expect(rows).toHaveLength(2);
  expect(input.errors.tonnes).toContain('1250');
});

test('applies a typed row when another row is selected', () => {
  const { rows, input } = applyEdits([...typeRow('0.5', '100'), SELECT_FIRST_ROW]);

  expect(rows[0]).toEqual({ draftM: 0.5, tonnes: 100 });
  expect(input).toMatchObject({ rowIndex: 1, texts: { draftM: '1.00', tonnes: '500' } });
});

test('keeps a half-typed row when another row is selected', () => {
  const { input } = applyEdits([...typeRow('', '100'), SELECT_FIRST_ROW]);

  expect(input).toMatchObject({ texts: { tonnes: '100' }, errors: { draftM: 'Required' } });
});

test('selects the row that was found by typing its draft', () => {
  const { input } = applyEdits([...typeRow('1', ''), SELECT_FIRST_ROW]);

  expect(input).toMatchObject({ rowIndex: 0, texts: { draftM: '1.00', tonnes: '500' } });
});

test('refuses a row beyond the limit', () => {
  const rows = Array.from({ length: LIMITS.tableRowCount }, (_, index) => ({
    draftM: index / 1000,
    tonnes: index,
  }));

  const { input } = applyEdits([...typeRow('6', '6000'), APPLY], rows);

  expect(input.errors.draftM).toBe('Limit 5,000 rows');
});

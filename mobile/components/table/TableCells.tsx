import {
  calculateTonnesPerCm,
  formatExactNumber,
  formatNumber,
  type DisplacementRow,
} from '@bargemark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BLANK_VALUE } from '../../constants/labels';
import { formatRowValue } from '../../utils/formatTable';
import { AppText } from '../ui/AppText';

const HEADINGS = ['Row', 'Draft, m', 'Displacement, t', 't per cm'];
const COLUMN_CLASSES = [
  'flex-[2]',
  'flex-[3] text-right',
  'flex-[6] text-right',
  'flex-[3] text-right',
];
const MAX_PADDED_DECIMAL_COUNT = 4;

export type RowTone = 'warning' | 'danger';

interface CellsProps {
  texts: string[];
  tone?: RowTone | 'muted';
  allowFontScaling?: boolean;
}

interface DecimalCounts {
  draftDecimalCount: number;
  tonnesDecimalCount: number;
}

export interface RowCellsProps extends DecimalCounts {
  row: DisplacementRow;
  previousRow?: DisplacementRow;
  rowNumber: number;
  tone?: RowTone;
}

function getDecimalCount(values: number[], minDecimalCount: number): number {
  const decimalCount = values.reduce(
    (count, value) => Math.max(count, String(value).split('.')[1]?.length ?? 0),
    minDecimalCount,
  );
  return Math.min(decimalCount, MAX_PADDED_DECIMAL_COUNT);
}

/** Returns the numbers of decimals that align the values of `rows` in their columns. */
export function getDecimalCounts(rows: DisplacementRow[]): DecimalCounts {
  const drafts = rows.map(({ draftM }) => draftM);
  const displacements = rows.map(({ tonnes }) => tonnes);
  return {
    draftDecimalCount: getDecimalCount(drafts, 2),
    tonnesDecimalCount: getDecimalCount(displacements, 1),
  };
}

/** Returns what a screen reader says for a row. */
export function getRowLabel({ row, rowNumber, tone }: RowCellsProps): string {
  const label = `Row ${rowNumber}: ${formatRowValue(row.draftM, 'draftM')}, ${formatRowValue(row.tonnes, 'tonnes')}`;
  return tone ? `${label}, needs checking` : label;
}

function Cells({ texts, tone, allowFontScaling }: CellsProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1 px-4 py-2">
      {texts.map((text, index) => (
        <AppText
          key={index}
          variant={tone ? 'label' : 'detail'}
          color={tone ?? (index === 0 ? 'muted' : 'text')}
          className={COLUMN_CLASSES[index]}
          numberOfLines={1}
          adjustsFontSizeToFit
          allowFontScaling={allowFontScaling}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

export function HeadingCells(): ReactElement {
  return (
    <View aria-hidden>
      {/* The headings already fill their columns on a small phone. */}
      <Cells texts={HEADINGS} tone="muted" allowFontScaling={false} />
    </View>
  );
}

export function RowCells({
  row,
  previousRow,
  rowNumber,
  draftDecimalCount,
  tonnesDecimalCount,
  tone,
}: RowCellsProps): ReactElement {
  const texts = [
    String(rowNumber),
    formatExactNumber(row.draftM, draftDecimalCount),
    formatExactNumber(row.tonnes, tonnesDecimalCount),
    previousRow ? formatNumber(calculateTonnesPerCm(previousRow, row), 1) : BLANK_VALUE,
  ];
  return <Cells texts={texts} tone={tone} />;
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { RowCard } from './RowCard';

export interface FigureRow {
  label: string;
  /** One value for each column. */
  values: string[];
  isEmphasized?: boolean;
}

interface FigureTableProps {
  columns: string[];
  rows: FigureRow[];
  /** The heading of the label column. */
  labelHeading?: string;
  /** The relative width of each figure column; 1 by default. */
  columnWeights?: number[];
}

/** A card with a label column and right-aligned figure columns. */
export function FigureTable({
  columns,
  rows,
  labelHeading,
  columnWeights = [],
}: FigureTableProps): ReactElement {
  const columnStyles = columns.map((_, index) => ({ flex: columnWeights[index] ?? 1 }));
  return (
    <RowCard>
      <View aria-hidden className="flex-row gap-2 px-4 py-2">
        <AppText variant="label" color="muted" className="flex-[1.6]">
          {labelHeading}
        </AppText>
        {columns.map((column, columnIndex) => (
          <View key={column} style={columnStyles[columnIndex]}>
            <AppText variant="label" color="muted" className="text-right">
              {column}
            </AppText>
          </View>
        ))}
      </View>
      {rows.map(({ label, values, isEmphasized }, rowIndex) => (
        <View
          key={rowIndex}
          accessible
          accessibilityLabel={`${label}: ${values.map((value, index) => `${columns[index]} ${value}`).join(', ')}`}
          className="flex-row items-center gap-2 px-4 py-2"
        >
          <AppText variant="detail" color="muted" className="flex-[1.6]">
            {label}
          </AppText>
          {values.map((value, columnIndex) => (
            <View key={columnIndex} style={columnStyles[columnIndex]}>
              <AppText
                variant={isEmphasized ? 'label' : 'detail'}
                className="text-right"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {value}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </RowCard>
  );
}

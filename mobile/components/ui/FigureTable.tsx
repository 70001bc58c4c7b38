import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { RowCard } from './RowCard';

// Above this font scale, the figures need the whole width and each label takes a line of its own.
const MAX_INLINE_FONT_SCALE = 1.2;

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
  /** Gives each label a line of its own at any font size. */
  hasLongLabels?: boolean;
}

/** A card with a label column and right-aligned figure columns. */
export function FigureTable({
  columns,
  rows,
  labelHeading,
  columnWeights = [],
  hasLongLabels = false,
}: FigureTableProps): ReactElement {
  const columnStyles = columns.map((_, index) => ({ flex: columnWeights[index] ?? 1 }));
  const isStacked = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE || hasLongLabels;
  const rowClassName = `flex-row items-center gap-x-2 px-4 py-2 ${isStacked ? 'flex-wrap' : ''}`;
  const labelClassName = isStacked ? 'w-full' : 'min-w-0 flex-[1.6]';
  return (
    <RowCard>
      <View aria-hidden className={rowClassName}>
        <AppText variant="label" color="muted" className={labelClassName}>
          {labelHeading}
        </AppText>
        {columns.map((column, columnIndex) => (
          <View key={column} style={columnStyles[columnIndex]}>
            <AppText
              variant="label"
              color="muted"
              className="text-right"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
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
          className={rowClassName}
        >
          <AppText variant="detail" color="muted" className={labelClassName}>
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

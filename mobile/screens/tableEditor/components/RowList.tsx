import type { DisplacementRow } from '@bargemark/domain';
import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { Divider, TouchableRipple } from 'react-native-paper';

import {
  getRowLabel,
  getDecimalCounts,
  HeadingCells,
  RowCells,
  type RowCellsProps,
} from '../../../components/table/TableCells';
import { AppText } from '../../../components/ui/AppText';
import { CARD_STYLE } from '../../../components/ui/ContentCard';
import { COLORS } from '../../../constants/colors';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import type { TableEdit } from '../../../services/organization/tableEditing';
import type { RowIssues } from '../rowIssues';

// At the default font size.
const CELLS_HEIGHT = 36;

interface RowButtonProps extends RowCellsProps {
  height: number;
  isSelected: boolean;
  onEdit: (edit: TableEdit) => void;
}

interface RowListProps {
  rows: DisplacementRow[];
  issues: RowIssues;
  selectedIndex: number | null;
  scrollTarget: DisplacementRow | null;
  onEdit: (edit: TableEdit) => void;
}

const RowButton = memo(function RowButton({
  height,
  isSelected,
  onEdit,
  ...cellProps
}: RowButtonProps): ReactElement {
  const tone = isSelected ? 'primary' : cellProps.tone;
  return (
    <TouchableRipple
      accessibilityRole="button"
      accessibilityLabel={getRowLabel(cellProps)}
      aria-selected={isSelected}
      style={{ height, backgroundColor: tone && COLORS[`${tone}Tint`] }}
      onPress={() => onEdit({ type: 'selectRow', row: cellProps.row })}
    >
      <View className="flex-1 justify-center border-b border-mutedTint">
        <RowCells {...cellProps} />
      </View>
    </TouchableRipple>
  );
});

/** A virtualized list that a keystroke renders again only to scroll it. */
export const RowList = memo(function RowList({
  rows,
  issues,
  selectedIndex,
  scrollTarget,
  onEdit,
}: RowListProps): ReactElement {
  const listRef = useRef<FlatList<DisplacementRow>>(null);
  // A message above the list shortens it, and the target is then centred again.
  const [listHeight, setListHeight] = useState(0);
  const decimalCounts = useMemo(() => getDecimalCounts(rows), [rows]);
  // A fixed height lets the list jump to any row without measuring those before it.
  const rowHeight = Math.max(
    MIN_TOUCH_SIZE,
    Math.round(CELLS_HEIGHT * useWindowDimensions().fontScale),
  );

  useEffect(() => {
    const targetIndex = rows.findIndex((row) => row === scrollTarget);
    if (targetIndex === -1) return;
    listRef.current?.scrollToIndex({ index: targetIndex, viewPosition: 0.5, animated: false });
  }, [rows, scrollTarget, listHeight]);

  return (
    <View className="flex-1 overflow-hidden" style={CARD_STYLE}>
      <HeadingCells />
      <Divider />
      <FlatList
        ref={listRef}
        data={rows}
        keyExtractor={({ draftM }) => String(draftM)}
        getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
        windowSize={7}
        onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item, index }) => (
          <RowButton
            row={item}
            previousRow={rows[index - 1]}
            rowNumber={index + 1}
            {...decimalCounts}
            tone={issues.messages.has(index) ? issues.tone : undefined}
            height={rowHeight}
            isSelected={index === selectedIndex}
            onEdit={onEdit}
          />
        )}
        ListEmptyComponent={
          <AppText color="muted" className="p-6 text-center">
            Add at least two rows, in any order. Drafts between them are interpolated.
          </AppText>
        }
      />
    </View>
  );
});

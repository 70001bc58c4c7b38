import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/** A virtualized column of cards, with room at its end for a `FloatingAction`. */
export function ListContent<Item>(listProps: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="w-full max-w-2xl gap-3 self-center p-4 pb-32"
      {...listProps}
    />
  );
}

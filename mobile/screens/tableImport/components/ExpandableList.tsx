import { formatNumber } from '@bargemark/domain';
import { Fragment, useState, type ReactElement } from 'react';

import { ActionButton } from '../../../components/ui/ActionButton';

const INITIAL_ITEM_COUNT = 5;
const ADDED_ITEM_COUNT = 20;

interface ExpandableListProps<Item> {
  items: Item[];
  renderItem: (item: Item) => ReactElement;
}

/** Shows the first few of `items`, of which a wrong column can produce thousands. */
export function ExpandableList<Item>({
  items,
  renderItem,
}: ExpandableListProps<Item>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  const hiddenCount = items.length - visibleCount;
  return (
    <>
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
      {hiddenCount > 0 && (
        <ActionButton
          mode="text"
          label={`Show more (${formatNumber(hiddenCount, 0)} left)`}
          onPress={() => setVisibleCount(visibleCount + ADDED_ITEM_COUNT)}
        />
      )}
    </>
  );
}

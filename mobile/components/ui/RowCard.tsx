import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { ContentCard } from './ContentCard';

interface RowCardProps {
  children: ReactNode;
}

/** A card of `ValueRow` and `LinkRow` elements, with dividers between them. */
export function RowCard({ children }: RowCardProps): ReactElement {
  return (
    <ContentCard contentClassName="py-1">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider horizontalInset />}
            {row}
          </Fragment>
        ))}
    </ContentCard>
  );
}

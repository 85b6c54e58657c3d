import { Children, type ReactElement, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

interface CardListProps {
  children: ReactNode;
}

/** A card with a divider between its rows. An unbounded list needs `VirtualizedCardList`. */
export function CardList({ children }: CardListProps): ReactElement {
  const rows = Children.toArray(children);
  return (
    <Card isList>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

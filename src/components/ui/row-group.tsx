import { Children, type PropsWithChildren } from 'react';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';

/** A few rows that share one card. `RowList` is the virtualised equivalent. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card isPadded={false}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider isInset />}
          {row}
        </>
      ))}
    </Card>
  );
}

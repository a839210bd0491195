import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

/** A list that mounts only the rows in view. */
export function LongList<Row>(props: FlashListProps<Row>): ReactElement {
  return <FlashList {...props} />;
}

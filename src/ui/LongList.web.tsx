import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused, usePathname } from 'expo-router';
import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * A covered screen is `display: none` on the web. There every row measures zero, and FlashList
 * mounts them all to fill its window. So the list leaves meanwhile, and returns to the same row.
 */
export function LongList<Row>(props: FlashListProps<Row>): ReactElement {
  const frame = useRef<View>(null);
  const list = useRef<FlashListRef<Row>>(null);
  const [{ covered, firstRow }, setPlace] = useState({ covered: false, firstRow: 0 });
  const focused = useIsFocused();
  const path = usePathname();

  // Focus alone does not tell: the screen behind a modal has lost it, but is still drawn.
  useLayoutEffect(() => {
    const nowCovered = frame.current instanceof HTMLElement && !frame.current.offsetParent;
    if (nowCovered === covered) return;
    setPlace({ covered: nowCovered, firstRow: list.current?.getFirstVisibleIndex() ?? firstRow });
  }, [focused, path, covered, firstRow]);

  const start = Math.min(firstRow, (props.data?.length ?? 0) - 1);
  return (
    <View ref={frame} style={styles.frame}>
      {!covered && (
        <FlashList {...props} ref={list} initialScrollIndex={start > 0 ? start : undefined} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });

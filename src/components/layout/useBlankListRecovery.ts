import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useReducer, type RefObject } from 'react';

/**
 * FlashList repositions only 250 rows per render, so a drag of the scroll indicator can stop at an
 * offset that has no row. Returns an `onScroll` handler that rerenders until a row is visible.
 */
export function useBlankListRecovery<Row>(
  listRef: RefObject<FlashListRef<Row> | null>,
): () => void {
  const [rerenderCount, rerender] = useReducer((count: number) => count + 1, 0);

  const rerenderIfBlank = useCallback(() => {
    if (!listRef.current) return;
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    const isBetweenRows = startIndex > 0 && startIndex > endIndex;
    if (isBetweenRows) rerender();
  }, [listRef]);

  useEffect(() => {
    if (rerenderCount > 0) rerenderIfBlank();
  }, [rerenderCount, rerenderIfBlank]);

  return rerenderIfBlank;
}

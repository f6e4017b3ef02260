import { skipToken } from '@reduxjs/toolkit/query';

import type { LibrarySize } from '@/lib/archive/measure-library';
import { useCountItemsQuery } from '@/store/items-api';
import { useMeasureLibraryQuery } from '@/store/transfer-api';

interface LibrarySizeQuery {
  size: LibrarySize | undefined;
  isError: boolean;
  refetch(): void;
}

export function useLibrarySize(): LibrarySizeQuery {
  const countQuery = useCountItemsQuery();
  const itemCount = countQuery.data;
  const sizeQuery = useMeasureLibraryQuery(itemCount === undefined ? skipToken : { itemCount });
  return {
    size: sizeQuery.data,
    isError: countQuery.isError || sizeQuery.isError,
    refetch: () => void (countQuery.isError ? countQuery.refetch() : sizeQuery.refetch()),
  };
}

import { isFulfilled } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';

import { getErrorCode } from '@/services/coded-error';

import type { StoreDependencies } from './dependencies';

export interface QueryError {
  code: string;
}

export const CACHE_TAGS = ['Items', 'Labels', 'Drafts', 'Chat', 'Profile', 'Embeddings'] as const;

/** Reads and writes SQLite through `lib/`. Each feature injects its endpoints. */
export const api = createApi({
  baseQuery: fakeBaseQuery<QueryError>(),
  tagTypes: CACHE_TAGS,
  // SQLite is the source of truth, so rows leave memory when no screen shows them.
  keepUnusedDataFor: 0,
  // The default waits until no request is pending, and a model download is pending for minutes.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

type QueryResult<Result> = { data: Result } | { error: QueryError };

/** Turns a call into `lib/` into a `queryFn`. An error keeps only its code. */
export function createQueryFn<Result, Argument>(
  task: (
    dependencies: StoreDependencies,
    argument: Argument,
    signal: AbortSignal,
  ) => Promise<Result>,
): (argument: Argument, queryApi: BaseQueryApi) => Promise<QueryResult<Result>> {
  return async (argument, { extra, signal }) => {
    try {
      const data = await task(extra as StoreDependencies, argument, signal);
      // RTK Query reports a result whose data is undefined as an error.
      return { data: (data ?? null) as Result };
    } catch (error) {
      return { error: { code: getErrorCode(error) } };
    }
  };
}

export function isCompletedMutation(action: unknown): boolean {
  return isFulfilled(action) && action.type.startsWith(`${api.reducerPath}/executeMutation`);
}

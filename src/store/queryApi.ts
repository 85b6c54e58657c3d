import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import { describeError } from '../api/errors';
import type { AppServices } from '../services/appServices';

type ApiCall = (services: AppServices) => Promise<unknown>;

const runApiCall: BaseQueryFn<ApiCall, unknown, { message: string }> = async (
  apiCall,
  { extra },
) => {
  try {
    return { data: (await apiCall(extra as AppServices)) ?? null };
  } catch (error) {
    return { error: { message: describeError(error) } };
  }
};

/** Cached one-time reads. Features add theirs with `injectEndpoints`; a `query` returns an `ApiCall`. */
export const queryApi = createApi({
  reducerPath: 'queries',
  baseQuery: runApiCall,
  endpoints: () => ({}),
});

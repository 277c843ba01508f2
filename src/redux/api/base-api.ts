import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './base-query';

/** The generated client adds its endpoints to this. */
export const baseApi = createApi({
  baseQuery,
  // 'delayed' holds every invalidation until no request is pending, and an import can take 120 s.
  // A query that is invalidated while in flight still refetches once it settles.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

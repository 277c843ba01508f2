import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './base-query';

/** The generated client adds its endpoints to this. */
export const baseApi = createApi({ baseQuery, endpoints: () => ({}) });

import { createSlice } from '@reduxjs/toolkit';

export const deskCacheSlice = createSlice({
  name: 'deskCache',
  initialState: {},
  reducers: {},
});

import { createSlice } from '@reduxjs/toolkit';

export const eventQueueSlice = createSlice({
  name: 'eventQueue',
  initialState: {},
  reducers: {},
});

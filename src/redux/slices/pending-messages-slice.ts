import { createSlice } from '@reduxjs/toolkit';

export const pendingMessagesSlice = createSlice({
  name: 'pendingMessages',
  initialState: {},
  reducers: {},
});

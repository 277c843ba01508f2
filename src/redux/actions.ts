import { createAction } from '@reduxjs/toolkit';
import type { ApiError } from '../utils/api-errors';

export const appStarted = createAction('app/started');

export const appForegrounded = createAction('app/foregrounded');

export const socketConnected = createAction('app/socketConnected');

/** On sign-out and on a switch of center. Every slice that holds a center's data resets. */
export const centerDataCleared = createAction('app/centerDataCleared');

/** The server answered that the current token has ended or is locked. */
export const tokenRejected = createAction<ApiError>('app/tokenRejected');

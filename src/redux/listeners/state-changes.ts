import type { UnknownAction } from '@reduxjs/toolkit';
import type { RootState } from '../types';

/** Returns a listener predicate that holds when the result of selector has changed. */
export function matchStateChange(selector: (state: RootState) => unknown) {
  return (
    _action: UnknownAction,
    state: RootState,
    previousState: RootState,
  ): boolean => selector(state) !== selector(previousState);
}

import type { AppThunk } from '../types';
import { addTagTypes, api } from './generated-api';

export function refetchAllQueries(): AppThunk {
  return dispatch => {
    dispatch(api.util.invalidateTags([...addTagTypes]));
    dispatch(refetchProfile());
  };
}

export function refetchProfile(): AppThunk<Promise<unknown>> {
  return dispatch =>
    dispatch(
      api.endpoints.getProfile.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
}

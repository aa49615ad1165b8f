import {selectWriteCount, writeConfirmed} from '../slices/syncSlice';

/** Repeats a read that overlapped a write, because its response may predate that write. */
export const sendRead = request => async (dispatch, getState, services) => {
  const writeCount = selectWriteCount(getState());
  const response = await request(services);
  return selectWriteCount(getState()) === writeCount
    ? response
    : dispatch(sendRead(request));
};

/** Sends a write, then makes the screens that show `resourceNames` refetch. */
export const sendWrite =
  (resourceNames, request) => async (dispatch, getState, services) => {
    try {
      const response = await request(services);
      dispatch(writeConfirmed(resourceNames));
      return response;
    } catch (error) {
      // This confirms an earlier attempt, whose response was lost.
      if (error.code === 'duplicate_record') {
        dispatch(writeConfirmed(resourceNames));
      }
      throw error;
    }
  };

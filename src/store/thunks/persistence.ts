import { updateNotices } from '../slices/notices';
import type { AppThunk } from '../types';

/** Flushes the write queue. Resolves with true when the current state is in storage. */
export function saveState(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { writeQueue }) => {
    const isSaved = await writeQueue.writeState(getState()).then(
      () => true,
      () => false,
    );
    dispatch(updateNotices({ hasSaveFailed: !isSaved }));
    return isSaved;
  };
}

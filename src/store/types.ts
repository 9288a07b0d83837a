import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../types/services';
import type { Translate } from '../types/translate';
import type { WriteQueue } from './persistence/writeQueue';
import type { rootReducer } from './rootReducer';
import type { TaskQueue } from './taskQueue';

export type RootState = ReturnType<typeof rootReducer>;

/** The extra argument of each thunk. */
export interface ThunkContext extends Services {
  t: Translate;
  writeQueue: WriteQueue;
  /** Serializes forecast requests, because Open-Meteo answers concurrent ones with status 429. */
  requestQueue: TaskQueue;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export type StartListening = TypedStartListening<RootState, AppDispatch>;

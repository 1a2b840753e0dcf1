import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { AppServices } from '../services/types';
import type { createRootReducer } from './rootReducer';

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppServices, UnknownAction>;

/** What a side effect that lasts as long as the store has to work with. */
export interface EffectContext {
  getState(): RootState;
  dispatch: AppDispatch;
  startListening: TypedStartListening<RootState, AppDispatch>;
  services: AppServices;
}

/** Releases the timers and subscriptions of a side effect. */
export type StopEffect = () => void;

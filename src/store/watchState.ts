import { setForeground } from './deviceSlice';
import type { EffectContext, RootState } from './types';

/** Calls `onValue` with the current result of `selectValue`, and again whenever it changes. */
export function watchValue<Value>(
  { getState, startListening }: EffectContext,
  selectValue: (state: RootState) => Value,
  onValue: (value: Value) => void,
): void {
  startListening({
    predicate: (_action, state, previousState) => selectValue(state) !== selectValue(previousState),
    effect: () => onValue(selectValue(getState())),
  });
  onValue(selectValue(getState()));
}

export function watchForegroundReturn(
  { startListening }: EffectContext,
  onReturn: () => void,
): void {
  startListening({
    predicate: action => setForeground.match(action) && action.payload,
    effect: onReturn,
  });
}

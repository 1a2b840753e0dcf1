import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { setTimerRequested } from '../store/timer/timerSlice';
import type { StackParamList } from './routes';

interface TimerRequestHandlerProps {
  navigation: NavigationContainerRef<StackParamList>;
}

/** Opens Brew Timer on request. It is a component so that a request re-renders no navigator. */
export function TimerRequestHandler({ navigation }: TimerRequestHandlerProps) {
  const dispatch = useAppDispatch();
  const isTimerRequested = useAppSelector(state => state.timer.isTimerRequested);

  useEffect(() => {
    if (!isTimerRequested) {
      return;
    }
    if (navigation.getCurrentRoute()?.name !== 'BrewTimer') {
      navigation.navigate('BrewTimer', undefined, { pop: true });
    }
    dispatch(setTimerRequested(false));
  }, [dispatch, isTimerRequested, navigation]);

  return null;
}

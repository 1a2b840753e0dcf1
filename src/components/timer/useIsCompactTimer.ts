import { useWindowDimensions } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';

const MIN_REGULAR_HEIGHT = 720;

export function useIsCompactTimer(): boolean {
  const { height } = useWindowDimensions();
  return useIsNarrowWindow() || height < MIN_REGULAR_HEIGHT;
}

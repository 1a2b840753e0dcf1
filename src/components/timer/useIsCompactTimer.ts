import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW = { width: 360, height: 720 };

export function useIsCompactTimer(): boolean {
  const { width, height } = useWindowDimensions();
  return width < MIN_REGULAR_WINDOW.width || height < MIN_REGULAR_WINDOW.height;
}

import { useAppTheme } from '../../theme';

const LIGHT_GLASS_COLORS = {
  glass: '#FFFFFFB8',
  glassEdge: '#8C7660',
  coffee: '#5A3319',
  coffeeSurface: '#8A5630',
  water: '#6FA8C7',
};
const DARK_GLASS_COLORS = {
  glass: '#FFFFFF1F',
  glassEdge: '#CBBDAD',
  coffee: '#8A5630',
  coffeeSurface: '#B57A48',
  water: '#A9D3EA',
};

export function useGlassColors() {
  return useAppTheme().isDark ? DARK_GLASS_COLORS : LIGHT_GLASS_COLORS;
}

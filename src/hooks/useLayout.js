import { useWindowDimensions } from 'react-native';

/** `isWide`: a tablet in landscape, with room for two panes. `isCompact`: a phone or a narrow split view. */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  return { width, height, isWide: width >= 1000, isCompact: width < 600 };
}

import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 360;

/** Reports whether two buttons fit side by side only without icons or with shorter labels. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH;
}

import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme/tokens';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}

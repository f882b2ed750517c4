import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootRouteParams } from './RootRouteParams';

export type AppNavigation = NativeStackNavigationProp<RootRouteParams>;

/** Outside a screen, as in a background task, the stack's `push`, `replace` and `popTo` are absent. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

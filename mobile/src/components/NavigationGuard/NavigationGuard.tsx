import { usePreventRemove } from '@react-navigation/native';
import { useAppNavigation } from '../../routes/useAppNavigation';

export interface NavigationGuardProps {
  isActive: boolean;
  confirmLeaving: (leaveEditor: () => void) => void;
}

/** Routes every way of leaving the screen through `confirmLeaving`. */
export function NavigationGuard({ isActive, confirmLeaving }: NavigationGuardProps): null {
  const navigation = useAppNavigation();
  usePreventRemove(isActive, ({ data }) => confirmLeaving(() => navigation.dispatch(data.action)));
  return null;
}

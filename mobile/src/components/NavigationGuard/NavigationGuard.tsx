import { usePreventRemove } from '@react-navigation/native';
import { isBackOverModal, useLayer } from '../../hooks/useLayer';
import { useAppNavigation } from '../../routes/useAppNavigation';

export interface NavigationGuardProps {
  isActive: boolean;
  confirmLeaving: (leaveEditor: () => void) => void;
}

/** Lets Escape leave an editor's screen, and routes every way of leaving through `confirmLeaving`. */
export function NavigationGuard({ isActive, confirmLeaving }: NavigationGuardProps): null {
  const navigation = useAppNavigation();
  useLayer({ onClose: navigation.goBack });
  usePreventRemove(isActive, ({ data: { action } }) => {
    if (!isBackOverModal(action)) {
      confirmLeaving(() => navigation.dispatch(action));
    }
  });
  return null;
}

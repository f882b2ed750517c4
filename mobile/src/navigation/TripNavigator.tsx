import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Luggage from 'lucide-react-native/icons/luggage';
import Route from 'lucide-react-native/icons/route';
import Ticket from 'lucide-react-native/icons/ticket';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FLOATING_TAB_BAR_HEIGHT, FloatingTabBar } from '../components/FloatingTabBar';
import type { IconGlyph } from '../components/Icon';
import { SnackbarArea } from '../components/UndoSnackbar';
import { TabBarHeightContext } from '../hooks/useBottomInset';
import { useIsWide } from '../hooks/useIsWide';
import { createLazyComponent } from '../components/LazyComponent';
import { SceneContainer } from './SceneContainer';
import { CardsTab } from '../screens/cards/CardsTab';
import { TRIP_TAB_NAMES, type TripTabName, type TripTabProps } from '../routes/tripTabs';
import { TripDetailScreen } from '../screens/trips/TripDetailScreen';

const TABS: Record<TripTabName, { icon: IconGlyph; Content: ComponentType<TripTabProps> }> = {
  Cards: { icon: Ticket, Content: CardsTab },
  Timeline: {
    icon: CalendarDays,
    Content: createLazyComponent(
      async () => (await import('../screens/timeline/TimelineTab')).TimelineTab,
    ),
  },
  Route: {
    icon: Route,
    Content: createLazyComponent(async () => (await import('../screens/stops/RouteTab')).RouteTab),
  },
  Budget: {
    icon: Wallet,
    Content: createLazyComponent(
      async () => (await import('../screens/budget/BudgetTab')).BudgetTab,
    ),
  },
  Packing: {
    icon: Luggage,
    Content: createLazyComponent(
      async () => (await import('../screens/packing/PackingTab')).PackingTab,
    ),
  },
  Documents: {
    icon: FileText,
    Content: createLazyComponent(
      async () => (await import('../features/documents/DocumentList')).DocumentList,
    ),
  },
  Gallery: {
    icon: Images,
    Content: createLazyComponent(
      async () => (await import('../screens/gallery/GalleryTab')).GalleryTab,
    ),
  },
  Tools: {
    icon: Wrench,
    Content: createLazyComponent(
      async () => (await import('../screens/utilities/TripUtilitiesScreen')).TripUtilitiesScreen,
    ),
  },
};

const Tabs = createBottomTabNavigator();

export function TripNavigator({ tripId }: { tripId: string }): ReactNode {
  return <TripDetailScreen tripId={tripId} Tabs={TripTabs} />;
}

function TripTabs({ trip }: TripTabProps): ReactNode {
  const isWide = useIsWide();
  return (
    <TabBarHeightContext value={isWide ? 0 : FLOATING_TAB_BAR_HEIGHT}>
      <Tabs.Navigator
        tabBar={props => <TripTabBar {...props} />}
        backBehavior="none"
        screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}>
        {TRIP_TAB_NAMES.map(name => (
          <Tabs.Screen key={name} name={name}>
            {() => <TabScene name={name} trip={trip} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </TabBarHeightContext>
  );
}

function TabScene({ name, trip }: TripTabProps & { name: TripTabName }): ReactNode {
  const { Content } = TABS[name];
  return (
    <SceneContainer>
      <SnackbarArea>
        <Content trip={trip} />
      </SnackbarArea>
    </SceneContainer>
  );
}

function TripTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation('trips');
  return (
    <FloatingTabBar
      tabs={TRIP_TAB_NAMES.map((name, index) => ({
        label: t(`tabs.${name}`),
        icon: TABS[name].icon,
        isSelected: index === state.index,
        onPress: () => navigation.navigate(name),
      }))}
    />
  );
}

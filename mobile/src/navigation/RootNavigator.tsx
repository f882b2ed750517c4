import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { useTheme } from '../theme/useTheme';
import { createLazyComponent } from '../components/LazyComponent';
import { showPressShield } from '../components/Touchable';
import { closeTopLayer, isBackOverModal } from '../hooks/useLayer';
import { linking } from './linking';
import { ROOT_ROUTES } from './rootRoutes';
import { SceneContainer, type SceneContainerProps } from './SceneContainer';

/** Leaves the first screen's reads and render uncontended. */
const BACKGROUND_TASK_DELAY_MS = 400;
const START_STATE = { routes: [{ name: 'TripList' }] };

/** Any other presentation gives covered screens `display: none` in a browser. */
const SCREEN_OPTIONS = {
  headerShown: false,
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

const Stack = createNativeStackNavigator();
const BackgroundTasks = createLazyComponent(
  async () => (await import('./BackgroundTasks')).BackgroundTasks,
);

/** A screen starts afresh when navigation changes which records it is about. */
function getScreenKey(params: object = {}): string {
  return Object.entries(params)
    .filter(([name]) => name.endsWith('Id'))
    .join();
}

const SCREENS = Object.entries(ROOT_ROUTES).map(([name, { component }]) => {
  const Component = component as ComponentType<object>;
  return (
    <Stack.Screen key={name} name={name}>
      {({ route }) => (
        <ErrorBoundary key={getScreenKey(route.params)} FallbackComponent={RecoveryScreen}>
          <Component {...route.params} />
        </ErrorBoundary>
      )}
    </Stack.Screen>
  );
});

function StackScene({ children }: SceneContainerProps): ReactNode {
  const isFocused = useIsFocused();
  useLayoutEffect(() => showPressShield(), [isFocused]);
  return <SceneContainer>{children}</SceneContainer>;
}

export interface RootNavigatorProps {
  ignoresInitialLink: boolean;
  children?: ReactNode;
}

export function RootNavigator({ ignoresInitialLink, children }: RootNavigatorProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [runsTasks, setRunsTasks] = useState(false);
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  useEffect(() => {
    const timer = setTimeout(() => setRunsTasks(true), BACKGROUND_TASK_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <NavigationContainer
      linking={linking}
      initialState={ignoresInitialLink ? START_STATE : undefined}
      theme={navigationTheme}
      documentTitle={{ formatter: () => t('appName') }}>
      {runsTasks && (
        <ErrorBoundary fallback={null}>
          <BackgroundTasks />
        </ErrorBoundary>
      )}
      <Stack.Navigator
        initialRouteName="TripList"
        screenOptions={SCREEN_OPTIONS}
        screenListeners={{
          beforeRemove(event) {
            if (isBackOverModal(event.data.action)) {
              event.preventDefault();
              closeTopLayer();
            }
          },
        }}
        screenLayout={({ children }) => <StackScene>{children}</StackScene>}>
        {SCREENS}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}

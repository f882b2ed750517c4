import type {
  LinkingOptions,
  NavigatorScreenParams,
  ParamListBase,
} from '@react-navigation/native';
import { Linking } from 'react-native';
import { TRIP_TAB_NAMES } from '../routes/tripTabs';
import { ROOT_ROUTES } from './rootRoutes';

export const linking: LinkingOptions<Record<string, NavigatorScreenParams<ParamListBase>>> = {
  prefixes: ['stopfolio://'],
  // The default times out after 150 ms, which loses a widget's link on a slow cold start.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    // Puts Trip List under a deep link, so that Back always has somewhere to go.
    initialRouteName: 'TripList',
    screens: {
      ...Object.fromEntries(Object.entries(ROOT_ROUTES).map(([name, { path }]) => [name, path])),
      TripDetail: {
        path: ROOT_ROUTES.TripDetail.path,
        screens: Object.fromEntries(TRIP_TAB_NAMES.map(name => [name, name.toLowerCase()])),
      },
    },
  },
};

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStaticNavigation, DefaultTheme, getStateFromPath } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { APP_PATH } from '#contract';
import { RoomNotifications } from '../components/rooms/RoomNotifications';
import { incomingLink } from '../services/incomingLink';
import { serverUrl } from '../services/serverUrl';
import { colors } from '../styles/theme';
import { accountScreens } from './features/account';
import { closetScreens, closetTab, stylistTab } from './features/closet';
import { roomsScreens, roomsTab } from './features/rooms';
import { setCardScreens, setCardTab } from './features/setCard';
import { tryOnScreens, tryOnTab } from './features/tryOn';
import { TabBar } from './TabBar';

const Home = createBottomTabNavigator({
  initialRouteName: 'TryOn',
  // Back returns to the tab that led here. A browser's history also counts repeated visits.
  backBehavior: Platform.OS === 'web' ? 'fullHistory' : 'history',
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: { Closet: closetTab, Stylist: stylistTab, TryOn: tryOnTab, Rooms: roomsTab, SetCard: setCardTab },
});

const Stack = createNativeStackNavigator({
  initialRouteName: 'Home',
  screenOptions: { headerShown: false },
  layout: ({ children }) => (
    <>
      {children}
      <RoomNotifications />
    </>
  ),
  screens: { Home, ...tryOnScreens, ...closetScreens, ...setCardScreens, ...roomsScreens, ...accountScreens },
});

type StackType = typeof Stack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how the library learns the routes
  interface RootNavigator extends StackType {}
}

const Navigation = createStaticNavigation(Stack);

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

const SCREENS_OF_TAB = {
  Closet: Object.keys(closetScreens),
  Rooms: ['CreateRoom', 'StyleRoom'],
  SetCard: Object.keys({ ...setCardScreens, ...accountScreens }),
};

/** After a link or a reload, Back leads to the tab that the screen belongs to. */
const stateFromPath: typeof getStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  const opened = state?.routes[1];
  const tab = opened && Object.entries(SCREENS_OF_TAB).find(([, names]) => names.includes(opened.name))?.[0];
  return tab ? { ...state, routes: [{ name: 'Home', state: { routes: [{ name: tab }] } }, opened] } : state;
};

const linking = {
  prefixes: [createURL('/', { scheme: 'tryonstyling' }), serverUrl],
  // A linked screen opens on top of the tabs, so there is always a way back.
  config: { path: APP_PATH, initialRouteName: 'Home' },
  getStateFromPath: stateFromPath,
  ...(Platform.OS !== 'web' && { getInitialURL: incomingLink.get }),
};

export function AppNavigator() {
  const { t } = useTranslation();
  return <Navigation theme={theme} linking={linking} documentTitle={{ formatter: () => t('appName') }} />;
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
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
  backBehavior: 'initialRoute',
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

const linking = {
  prefixes: [createURL('/', { scheme: 'tryonstyling' }), serverUrl],
  // A linked screen opens on top of the tabs, so there is always a way back.
  config: { path: APP_PATH, initialRouteName: 'Home' },
  ...(Platform.OS !== 'web' && { getInitialURL: incomingLink.get }),
};

export function AppNavigator() {
  const { t } = useTranslation();
  return <Navigation theme={theme} linking={linking} documentTitle={{ formatter: () => t('appName') }} />;
}

import { unbuilt } from './unbuilt';

export const accountScreens = {
  Credits: { screen: unbuilt('Credits'), linking: 'credits' },
  Settings: { screen: unbuilt('Settings'), linking: 'settings' },
};

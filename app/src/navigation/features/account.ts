import { CreditsScreen } from '../../screens/CreditsScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';

export const accountScreens = {
  Credits: { screen: CreditsScreen, linking: 'credits' },
  Settings: { screen: SettingsScreen, linking: 'settings' },
};

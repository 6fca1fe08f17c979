import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useIsRestoring } from '@tanstack/react-query';
import { useSession } from '../contexts/SessionContext';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { FirstBodyPhotoScreen } from '../screens/FirstBodyPhotoScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { AppNavigator } from './AppNavigator';

function SignedIn() {
  useLanguageSync();
  return useSession().stage === 'bodyPhoto' ? <FirstBodyPhotoScreen /> : <AppNavigator />;
}

/** The navigator mounts only after Welcome and Body Photo, so the link that opened the app is followed then. */
export function Root() {
  const { stage } = useSession();
  if (useIsRestoring()) return null;
  return (
    <BottomSheetModalProvider>
      {stage === 'signedOut' ? <WelcomeScreen /> : <SignedIn />}
    </BottomSheetModalProvider>
  );
}

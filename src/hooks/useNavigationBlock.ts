import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { blockDeepLinks } from '../utils/deepLinks';

/** Keeps the rider on the current screen while the calling component is mounted. */
export function useNavigationBlock(onBlocked: () => void): void {
  const navigation = useNavigation();

  usePreventRemove(true, onBlocked);

  useEffect(() => blockDeepLinks(), []);

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    // Without a screen to return to, the button would close the app instead of removing a route.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBlocked();
      return true;
    });
    return () => subscription.remove();
  }, [onBlocked]);
}

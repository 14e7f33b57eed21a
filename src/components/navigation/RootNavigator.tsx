import { router, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useAppContext';
import { useActiveScooter, useSessionState } from '../../hooks/useSession';
import { useStorageFailureToast } from '../../hooks/useStorageFailureToast';
import { isPremium } from '../../services/scooter/models';
import { selectIsPermissionMissing } from '../../stores/bluetoothStore';

/** Declares who may open each route. The guards also apply to deep links. */
export function RootNavigator(): ReactElement {
  const scooter = useActiveScooter();
  const hasPermission = !useStore(useStores().bluetoothStore, selectIsPermissionMissing);
  const isCodeRequired = useSessionState((state) => state.connection.status === 'codeRequired');
  const isUpdatingFirmware = useSessionState((state) => state.isUpdatingFirmware);

  useStorageFailureToast();
  useEffect(() => {
    if (isCodeRequired) router.navigate('/code-entry');
  }, [isCodeRequired]);
  // Recovery from a render error mounts the navigator at the start route.
  useEffect(() => {
    if (isUpdatingFirmware) router.navigate('/firmware');
  }, [isUpdatingFirmware]);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      <Stack.Screen name="scan" />
      <Stack.Screen name="my-scooters" />
      <Stack.Protected guard={isCodeRequired}>
        <Stack.Screen name="code-entry" />
      </Stack.Protected>
      <Stack.Protected guard={hasPermission}>
        {/* A full-screen back swipe on iOS would take over a drag of the speed-limit slider. */}
        <Stack.Screen name="settings" options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="display" />
        <Stack.Screen name="about" />
        <Stack.Screen name="privacy" />
        <Stack.Screen name="licenses" />
        <Stack.Protected guard={scooter !== null}>
          <Stack.Screen name="change-code" />
          <Stack.Screen name="rides/index" />
          <Stack.Screen name="rides/[rideId]" />
        </Stack.Protected>
        <Stack.Protected guard={scooter !== null && isPremium(scooter.modelCode)}>
          <Stack.Screen name="firmware" />
          <Stack.Screen name="ride-tuning" />
        </Stack.Protected>
      </Stack.Protected>
    </Stack>
  );
}

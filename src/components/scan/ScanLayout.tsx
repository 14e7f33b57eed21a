import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { useTranslations } from '../../hooks/useTranslations';
import { IconButton, Screen } from '../ui';

interface ScanLayoutProps {
  /** The start route has a large title and leads to My Scooters; otherwise the header leads back. */
  isStartRoute: boolean;
  footer?: ReactNode;
  notice?: ReactNode;
  children: ReactNode;
}

export function ScanLayout({
  isStartRoute,
  children,
  ...screenProps
}: ScanLayoutProps): ReactElement {
  const { scan, myScooters } = useTranslations();

  return (
    <Screen
      title={scan.title}
      hasLargeTitle={isStartRoute}
      headerAction={
        isStartRoute && (
          <IconButton
            icon="albums-outline"
            label={myScooters.title}
            onPress={() => router.navigate('/my-scooters')}
          />
        )
      }
      {...screenProps}
    >
      {children}
    </Screen>
  );
}

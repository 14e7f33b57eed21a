import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { LicenseCard } from '../components/about/LicenseCard';
import { Screen, Text } from '../components/ui';
import licenseData from '../generated/licenses.json';
import { useTranslations } from '../hooks/useTranslations';
import { spacing } from '../theme';
import type { LicenseData } from '../types/licenses';

const { packages, texts }: LicenseData = licenseData;

export function LicensesScreen(): ReactElement {
  const { about } = useTranslations();

  return (
    <Screen title={about.licenses} isScrollable={false}>
      <FlatList
        data={packages}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        renderItem={({ item }) => (
          <LicenseCard licensedPackage={item} licenseText={texts[item.textIndex]} />
        )}
        ListHeaderComponent={
          <Text color="foregroundSecondary">{about.licensesIntroduction(packages.length)}</Text>
        }
        ListHeaderComponentStyle={styles.introduction}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: spacing.sm },
  list: { gap: spacing.sm },
});

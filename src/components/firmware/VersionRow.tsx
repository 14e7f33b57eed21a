import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslations } from '../../hooks/useTranslations';
import { spacing } from '../../theme';
import { Icon, Text } from '../ui';

interface VersionProps {
  label: string;
  version: string | undefined;
  isEmphasized: boolean;
}

function Version({ label, version, isEmphasized }: VersionProps): ReactElement {
  const { common } = useTranslations();

  return (
    <View accessible aria-label={`${label}, ${version ?? common.noValue}`} style={styles.version}>
      <Text variant="caption" color="foregroundSecondary">
        {label}
      </Text>
      <Text variant="largeTitle" color={isEmphasized ? 'foreground' : 'foregroundSecondary'}>
        {version ?? '–'}
      </Text>
    </View>
  );
}

interface VersionRowProps {
  installedVersion: string;
  latestVersion: string | undefined;
  latestLabel?: string;
  isUpgrade?: boolean;
}

export function VersionRow({
  installedVersion,
  latestVersion,
  latestLabel,
  isUpgrade = false,
}: VersionRowProps): ReactElement {
  const { firmware } = useTranslations();

  return (
    <View style={[styles.row, { columnGap: isUpgrade ? spacing.xl : 2 * spacing.xxl }]}>
      <Version label={firmware.installed} version={installedVersion} isEmphasized={!isUpgrade} />
      {isUpgrade && <Icon name="arrow-forward" color="foregroundSecondary" />}
      <Version
        label={latestLabel ?? firmware.latest}
        version={latestVersion}
        isEmphasized={isUpgrade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: spacing.sm },
  version: { maxWidth: '100%', gap: 2 },
});

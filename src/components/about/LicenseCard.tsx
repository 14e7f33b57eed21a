import { memo, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import type { LicensedPackage } from '../../types/licenses';
import { Icon, ListGroup, ListRow, Text } from '../ui';

interface LicenseCardProps {
  licensedPackage: LicensedPackage;
  licenseText: string | undefined;
}

export const LicenseCard = memo(function LicenseCard({
  licensedPackage,
  licenseText,
}: LicenseCardProps): ReactElement {
  const { name, version, license, copyright } = licensedPackage;
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <ListGroup>
      <ListRow
        title={name}
        subtitle={`${version} · ${license}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color="foregroundSecondary"
          />
        }
      />
      {isExpanded && (
        <Text variant="caption" color="foregroundSecondary" style={styles.licenseText}>
          {[copyright, licenseText].filter(Boolean).join('\n\n')}
        </Text>
      )}
    </ListGroup>
  );
});

const styles = StyleSheet.create({
  licenseText: { padding: spacing.lg },
});

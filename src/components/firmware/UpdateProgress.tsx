import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from './ProgressRing';
import { UpdateSteps } from './UpdateSteps';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNavigationBlock } from '../../hooks/useNavigationBlock';
import { useTranslations } from '../../hooks/useTranslations';
import { spacing } from '../../theme';
import type { RunningFirmwareJob } from '../../types/firmware';
import { Screen, showToast, Text } from '../ui';

export function UpdateProgress({ job }: { job: RunningFirmwareJob }): ReactElement {
  const { firmware } = useTranslations();
  const phase = firmware.phases[job.isReconnecting ? 'reconnecting' : job.state];

  useAnnouncement(phase.title);
  useNavigationBlock(
    useCallback(() => showToast({ tone: 'info', message: firmware.stayOnScreen }), [firmware]),
  );

  return (
    <Screen title={firmware.updatingTo(job.targetVersion)} hasBackButton={false}>
      <View style={styles.status}>
        <ProgressRing job={job} />
        <View style={styles.texts}>
          <Text role="heading" variant="title" align="center">
            {phase.title}
          </Text>
          <Text color="foregroundSecondary" align="center">
            {phase.message}
          </Text>
        </View>
      </View>
      <UpdateSteps job={job} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  texts: { maxWidth: 320, gap: spacing.sm },
});

import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { markInstallOffered, wasInstallOffered } from '@/platform/install';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { Panel } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { BAR_TEXT_SCALE, TextScaleLimit } from '@/ui/textScale';
import { radius, space } from '@/ui/theme';
import { BackUpButton } from './BackUpButton';
import { useInstall } from './useInstall';
import { useLogbookAtRisk } from './useLogbookAtRisk';
import { STORAGE_RISK, WHY_INSTALL, describeLastBackup } from './wording';

/** For a summary's footer. It offers to install the app once, and a backup whenever one is due. */
export function AfterSessionNotice(): ReactNode {
  const lastBackup = useLogbookAtRisk()?.lastBackup;
  const { install, sheet } = useInstall();
  const [offeredBefore] = useState(wasInstallOffered);
  const offersInstall = install !== null && !offeredBefore;
  useEffect(() => {
    if (offersInstall) markInstallOffered();
  }, [offersInstall]);

  if (!offersInstall && !lastBackup?.isOld) return null;
  return (
    <Panel style={styles.notice}>
      <TextScaleLimit value={BAR_TEXT_SCALE}>
        <Text variant="caption" style={styles.words}>
          {lastBackup?.isOld ? `${STORAGE_RISK} ${describeLastBackup(lastBackup)}` : WHY_INSTALL}
        </Text>
        <ButtonRow>
          {offersInstall && <Button label="Install the app" onPress={install} />}
          {lastBackup?.isOld && <BackUpButton />}
        </ButtonRow>
      </TextScaleLimit>
      {sheet}
    </Panel>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: space.md,
    borderRadius: radius.md,
  },
  words: { flexGrow: 1, flexBasis: 140 },
});

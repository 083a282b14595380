import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTier } from '../../state/account/useAccount';
import { useTranslator } from '../../state/settings/preferences';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import { IconTile } from '../components/IconTile';
import { NavyPanel } from '../components/NavyPanel';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScrollScreen } from '../components/ScrollScreen';
import { PRO_FEATURE_ICONS } from '../upgrade/proFeatures';

type ProGateProps = PropsWithChildren<{ feature: 'rewind' | 'history' | 'compass' | 'interests' }>;

/** Renders `children` for a Pro account, and otherwise a locked screen that opens Upgrade. */
export function ProGate({ feature, children }: ProGateProps): ReactNode {
  const t = useTranslator();
  if (useTier() === 'pro') {
    return children;
  }
  return (
    <ScrollScreen header={<ScreenHeader title={t(`${feature}.title`)} />}>
      <NavyPanel style={styles.panel}>
        <View style={styles.content}>
          <IconTile icon={PRO_FEATURE_ICONS[feature]} size={84} />
          <Chip tone="accent" icon="lock-closed" label={t('pro.locked')} />
          <AppText variant="title" role="heading" style={styles.centered}>
            {t(`upgrade.features.${feature}.headline`)}
          </AppText>
          <AppText style={styles.centered}>{t(`${feature}.locked`)}</AppText>
        </View>
        <Button
          label={t('pro.unlock')}
          onPress={() => router.push({ pathname: '/upgrade', params: { feature } })}
        />
      </NavyPanel>
      <AppText variant="caption" style={styles.centered}>
        {t('upgrade.staysFree')}
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.large },
  content: { alignItems: 'center', gap: SPACING.gap, paddingTop: SPACING.large },
  centered: { textAlign: 'center' },
});

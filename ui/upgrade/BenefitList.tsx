import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { useIsLargeText } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { IconTile } from '../components/IconTile';
import { useIsNarrowScreen } from '../components/useIsNarrowScreen';
import { listProBenefits, PRO_FEATURE_ICONS, type ProFeature } from './proFeatures';

/** What Pro adds, starting with `feature`. It is denser on a small phone, to keep the button in view. */
export function BenefitList({ feature }: { feature?: ProFeature }): ReactNode {
  const t = useTranslator();
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View style={styles.list}>
      {listProBenefits(feature).map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <IconTile icon={PRO_FEATURE_ICONS[benefit]} size={isNarrowScreen ? 28 : 36} />
          <AppText variant={isLargeText ? 'body' : 'label'} style={styles.label}>
            {t(`upgrade.features.${benefit}.label`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: 10 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  label: { flex: 1 },
});

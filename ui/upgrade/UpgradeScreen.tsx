import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslator } from '../../state/settings/preferences';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { NavyPanel } from '../components/NavyPanel';
import { Notice } from '../components/Notice';
import { navigateBack } from '../navigation/navigateBack';
import { PlanPicker } from './PlanPicker';
import { listProFeatures, PRO_FEATURE_ICONS, proFeatureSchema } from './proFeatures';

export function UpgradeScreen(): ReactNode {
  const t = useTranslator();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const requestedFeature = proFeatureSchema.safeParse(useLocalSearchParams().feature).data;
  return (
    <NavyPanel style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.header}>
        <IconButton icon="close" label={t('common.close')} onPress={navigateBack} />
      </View>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.small }]}
      >
        <View style={styles.heading}>
          <AppText variant="cardLabel" color="accent">
            {t('upgrade.name')}
          </AppText>
          <AppText variant="title" role="heading">
            {requestedFeature
              ? t(`upgrade.features.${requestedFeature}.headline`)
              : t('upgrade.headline')}
          </AppText>
        </View>
        <View style={styles.features}>
          {listProFeatures(requestedFeature).map((feature) => (
            <Notice
              key={feature}
              icon={PRO_FEATURE_ICONS[feature]}
              title={t(`upgrade.features.${feature}.label`)}
            />
          ))}
        </View>
        <PlanPicker />
        <View style={styles.links}>
          <Button
            variant="plain"
            label={t('settings.privacy.title')}
            onPress={() => router.push('/privacy')}
          />
        </View>
      </ScrollView>
    </NavyPanel>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: 0, borderRadius: 0, outlineWidth: 0 },
  header: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.small },
  content: { flexGrow: 1, gap: SPACING.gutter, paddingHorizontal: SPACING.gutter },
  heading: { gap: 6, marginTop: SPACING.tiny },
  features: { gap: 10 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: 'auto' },
});

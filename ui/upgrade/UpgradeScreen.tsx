import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccount, useTier } from '../../state/account/useAccount';
import { useStoreFlow } from '../../state/billing/useStoreFlow';
import { useTranslator } from '../../state/settings/preferences';
import { PALETTES } from '../../theme/palettes';
import { SPACING } from '../../theme/tokens';
import { SubscriptionRows } from '../account/SubscriptionRows';
import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { NavyPanel } from '../components/NavyPanel';
import { navigateBack } from '../navigation/navigateBack';
import { BenefitList } from './BenefitList';
import { Checkout } from './Checkout';
import { OutlinedCard } from './OutlinedCard';
import { proFeatureSchema } from './proFeatures';
import { RadarCoverageCard } from './RadarCoverageCard';
import { useReturnAfterUpgrade } from './useReturnAfterUpgrade';

/** Returns true if the tier has been "free" at any time since the screen opened. */
function useHasBeenFree(): boolean {
  const isFree = useTier() === 'free';
  const [hasBeenFree, setHasBeenFree] = useState(isFree);
  if (isFree && !hasBeenFree) {
    setHasBeenFree(true);
  }
  return hasBeenFree;
}

export function UpgradeScreen(): ReactNode {
  const t = useTranslator();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const feature = proFeatureSchema.safeParse(useLocalSearchParams().feature).data;
  const flow = useStoreFlow(feature ?? 'upgrade');
  const account = useAccount();
  const hasBeenFree = useHasBeenFree();
  useReturnAfterUpgrade(hasBeenFree && account?.user.tier === 'pro');
  const offerHeadline = feature ? t(`upgrade.features.${feature}.headline`) : t('upgrade.headline');

  // The notice of a result pushes the button below the fold.
  function revealResult(): void {
    if (flow.result !== null) {
      scrollRef.current?.scrollToEnd();
    }
  }

  return (
    <NavyPanel style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.header, isScrolled && styles.scrolledHeader]}>
        <IconButton icon="close" label={t('common.close')} onPress={navigateBack} />
      </View>
      <ScrollView
        ref={scrollRef}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        scrollEventThrottle={16}
        onContentSizeChange={revealResult}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.small }]}
      >
        <View style={styles.heading}>
          <AppText variant="cardLabel" color="accent">
            {t('upgrade.name')}
          </AppText>
          <AppText variant="title" role="heading">
            {hasBeenFree ? offerHeadline : t('upgrade.subscriberHeadline')}
          </AppText>
        </View>
        <BenefitList feature={feature} />
        {hasBeenFree || account === null ? (
          <>
            <RadarCoverageCard />
            <Checkout flow={flow} />
          </>
        ) : (
          <OutlinedCard style={styles.subscription}>
            <SubscriptionRows account={account} />
          </OutlinedCard>
        )}
      </ScrollView>
    </NavyPanel>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: 0, borderRadius: 0, outlineWidth: 0 },
  header: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.small },
  scrolledHeader: { boxShadow: `0 1px 0 ${PALETTES.dark.divider}` },
  content: { flexGrow: 1, gap: SPACING.gutter, paddingHorizontal: SPACING.gutter },
  heading: { gap: 6, marginTop: SPACING.tiny },
  subscription: { paddingVertical: 2 },
});

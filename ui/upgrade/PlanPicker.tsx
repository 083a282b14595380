import type { Plan } from '@nordet/core/billing/products';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getYearlySavingsPct } from '../../services/billing/yearlySavings';
import { useAccount } from '../../state/account/useAccount';
import { useProducts } from '../../state/billing/useProducts';
import type { StoreFlow } from '../../state/billing/useStoreFlow';
import { useTranslator } from '../../state/settings/preferences';
import { useIsLargeText } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { OutlinedCard } from './OutlinedCard';
import { PlanCard, PlanCardSkeleton } from './PlanCard';

const PLANS: Plan[] = ['yearly', 'monthly'];

interface PlanPickerProps {
  flow: StoreFlow;
  /** Shown above the main button. */
  notice: ReactNode;
}

/** The store's plans, and the button and renewal terms of the selected one. */
export function PlanPicker({ flow, notice }: PlanPickerProps): ReactNode {
  const t = useTranslator();
  const account = useAccount();
  const layoutStyle = useIsLargeText() ? styles.column : styles.row;
  const { data = [], isPending, isFetching, refetch } = useProducts();
  const [selectedPlan, setSelectedPlan] = useState<Plan>('yearly');
  const products = PLANS.flatMap((plan) => data.filter((product) => product.plan === plan));
  const selectedProduct = products.find(({ plan }) => plan === selectedPlan) ?? products[0];

  if (isPending) {
    return (
      <View style={styles.column}>
        <View
          accessible
          role="progressbar"
          aria-label={t('upgrade.loadingPrices')}
          style={layoutStyle}
        >
          {PLANS.map((plan) => (
            <PlanCardSkeleton key={plan} plan={plan} />
          ))}
        </View>
        {notice}
        <Button label={t('upgrade.subscribe')} isDisabled onPress={refetch} />
      </View>
    );
  }
  if (selectedProduct === undefined) {
    return (
      <View style={styles.column}>
        <OutlinedCard>
          <Notice
            icon="cloud-offline"
            tone="stale"
            title={t('upgrade.pricesUnavailable')}
            message={t('upgrade.pricesUnavailableMessage')}
          />
        </OutlinedCard>
        {notice}
        <Button label={t('common.retry')} isBusy={isFetching} onPress={refetch} />
      </View>
    );
  }

  const { plan, displayPrice: price } = selectedProduct;
  return (
    <View style={styles.column}>
      <View role="radiogroup" aria-label={t('upgrade.plansLabel')} style={layoutStyle}>
        {products.map((product) => (
          <PlanCard
            key={product.plan}
            product={product}
            savingsPct={product.plan === 'yearly' ? getYearlySavingsPct(products) : null}
            isSelected={product === selectedProduct}
            onSelect={() => setSelectedPlan(product.plan)}
          />
        ))}
      </View>
      {notice}
      {account === null ? (
        <Button label={t('upgrade.signIn')} onPress={() => router.push('/sign-in')} />
      ) : (
        <Button
          label={t(`upgrade.plans.${plan}.subscribe`, { price })}
          isBusy={flow.runningType === 'purchase'}
          isDisabled={flow.runningType !== null}
          onPress={() => flow.runRequest({ type: 'purchase', plan, userId: account.user.id })}
        />
      )}
      <View>
        <AppText variant="caption" style={styles.terms}>
          {t(`upgrade.plans.${plan}.terms`, { price })}
        </AppText>
        <AppText variant="caption" style={styles.terms}>
          {t('upgrade.staysFree')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  column: { gap: SPACING.gap },
  terms: { textAlign: 'center' },
});

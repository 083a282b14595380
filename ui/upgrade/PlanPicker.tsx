import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Plan } from '../../services/billing/billingGateway';
import { getYearlySavingsPct } from '../../services/billing/yearlySavings';
import { useProducts } from '../../state/billing/useProducts';
import { useTranslator } from '../../state/settings/preferences';
import { createStylesHook, useIsLargeText } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Notice } from '../components/Notice';
import { PlanCard, PlanCardSkeleton } from './PlanCard';

const PLANS: Plan[] = ['yearly', 'monthly'];

/** The store's plans and the renewal terms of the selected one. */
export function PlanPicker(): ReactNode {
  const t = useTranslator();
  const styles = useStyles();
  const layoutStyle = useIsLargeText() ? styles.column : styles.row;
  const { data = [], isPending, isFetching, refetch } = useProducts();
  const [selectedPlan, setSelectedPlan] = useState<Plan>('yearly');
  const products = PLANS.flatMap((plan) => data.filter((product) => product.plan === plan));
  const selectedProduct = products.find(({ plan }) => plan === selectedPlan) ?? products[0];

  if (isPending) {
    return (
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
    );
  }
  if (selectedProduct === undefined) {
    return (
      <Card style={styles.failure}>
        <Notice
          icon="cloud-offline"
          tone="stale"
          title={t('upgrade.pricesUnavailable')}
          message={t('upgrade.pricesUnavailableMessage')}
        />
        <Button label={t('common.retry')} isBusy={isFetching} onPress={refetch} />
      </Card>
    );
  }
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
      <View>
        <AppText weight="semibold" style={styles.terms}>
          {t(`upgrade.plans.${selectedProduct.plan}.terms`, {
            price: selectedProduct.displayPrice,
          })}
        </AppText>
        <AppText variant="caption" style={styles.terms}>
          {t('upgrade.staysFree')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row', gap: 10 },
  column: { gap: SPACING.gap },
  failure: { borderWidth: 1, borderColor: palette.hairline },
  terms: { textAlign: 'center' },
}));

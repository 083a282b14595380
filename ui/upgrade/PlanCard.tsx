import type { Plan } from '@nordet/core/billing/products';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Product } from '../../services/billing/billingGateway';
import { useTranslator } from '../../state/settings/preferences';
import { createStylesHook, useIsLargeText } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Chip } from '../components/Chip';
import { Skeleton } from '../components/Skeleton';
import { Touchable } from '../components/Touchable';
import { useIsNarrowScreen } from '../components/useIsNarrowScreen';

interface PlanCardProps {
  product: Product;
  savingsPct: number | null;
  isSelected: boolean;
  onSelect(): void;
}

export function PlanCard({ product, savingsPct, isSelected, onSelect }: PlanCardProps): ReactNode {
  const t = useTranslator();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNarrowCard = useIsNarrowScreen() && !isLargeText;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={[styles.card, !isLargeText && styles.halfWidth, isSelected && styles.selected]}
    >
      <View style={styles.heading}>
        <AppText variant="label">{t(`upgrade.plans.${product.plan}.name`)}</AppText>
        {savingsPct !== null && (
          <View style={isNarrowCard && styles.cornerChip}>
            <Chip size="small" tone="accent" label={t('upgrade.savings', { savingsPct })} />
          </View>
        )}
      </View>
      <AppText variant="title">{product.displayPrice}</AppText>
      <AppText variant="caption">{t(`upgrade.plans.${product.plan}.period`)}</AppText>
    </Touchable>
  );
}

export function PlanCardSkeleton({ plan }: { plan: Plan }): ReactNode {
  const t = useTranslator();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.card, !isLargeText && styles.halfWidth]}>
      <AppText variant="label">{t(`upgrade.plans.${plan}.name`)}</AppText>
      <Skeleton width={88} height={34} />
      <AppText variant="caption">{t(`upgrade.plans.${plan}.period`)}</AppText>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    gap: 2,
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  halfWidth: { flex: 1 },
  selected: { borderColor: palette.accent },
  cornerChip: { position: 'absolute', top: -26, right: 0 },
  heading: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.tiny,
  },
}));

import { useEntitlementSync } from '../../state/billing/useEntitlementSync';
import { useTranslator } from '../../state/settings/preferences';
import { useToast } from '../components/Toast';

/** Completes interrupted and approved purchases. Mount it once, beside the navigator. */
export function PurchaseEffects(): null {
  const t = useTranslator();
  const showToast = useToast();
  useEntitlementSync(() => showToast({ message: t('upgrade.outcomes.subscribed.title') }));
  return null;
}

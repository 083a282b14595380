import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../state/account/useAccount';
import type { StoreFlow } from '../../state/billing/useStoreFlow';
import { useTranslator } from '../../state/settings/preferences';
import { SPACING } from '../../theme/tokens';
import { LegalLinks } from '../account/LegalLinks';
import { Button } from '../components/Button';
import { TextLink } from '../components/TextLink';
import { navigateBack } from '../navigation/navigateBack';
import { OutcomeNotice } from './OutcomeNotice';
import { OutlinedCard } from './OutlinedCard';
import { PlanPicker } from './PlanPicker';

/** The plans, or the purchase that awaits approval or verification, above the footer links. */
export function Checkout({ flow }: { flow: StoreFlow }): ReactNode {
  const t = useTranslator();
  const isSignedIn = useAccount() !== null;
  const { result, runningType, runRequest } = flow;
  const isPending = result?.outcome === 'pending';
  const isUnverified = result?.outcome === 'unverified' || runningType === 'verification';
  const notice = result && (
    <OutlinedCard>
      <OutcomeNotice result={result} />
    </OutlinedCard>
  );

  function runSignedInRequest(type: 'restore' | 'verification'): void {
    if (isSignedIn) {
      void runRequest({ type });
    } else {
      router.push('/sign-in');
    }
  }

  return (
    <View>
      {isPending || isUnverified ? (
        <View style={styles.openPurchase}>
          {notice}
          {isPending ? (
            <Button label={t('upgrade.done')} onPress={navigateBack} />
          ) : (
            <Button
              label={t('upgrade.verifyAgain')}
              isBusy={runningType !== null}
              onPress={() => runSignedInRequest('verification')}
            />
          )}
        </View>
      ) : (
        <PlanPicker flow={flow} notice={notice} />
      )}
      <LegalLinks>
        <TextLink
          role="button"
          label={t(runningType === 'restore' ? 'upgrade.restoring' : 'upgrade.restore')}
          isDisabled={runningType !== null}
          onPress={() => runSignedInRequest('restore')}
        />
      </LegalLinks>
    </View>
  );
}

const styles = StyleSheet.create({ openPurchase: { gap: SPACING.gap } });

import type { Account } from '@nordet/core/account/account';
import { MANAGEMENT_URLS, type Store } from '@nordet/core/billing/products';
import { getSubscriptionPhase } from '@nordet/core/billing/subscriptionPhase';
import { formatMonthDay } from '@nordet/core/locale/timeFormat';
import { getLocalTime } from '@nordet/core/time/timeZone';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useStoreFlow } from '../../state/billing/useStoreFlow';
import { useDeviceTimeZone, useLocale, useTranslator } from '../../state/settings/preferences';
import { useNowMs } from '../../state/time/useNow';
import { usePalette } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { DividedList } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { useUrlOpener } from '../components/useUrlOpener';
import { OutcomeNotice } from '../upgrade/OutcomeNotice';

function PlanRow({ account: { user, subscription } }: { account: Account }): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const timeZone = useDeviceTimeZone();
  const phase = getSubscriptionPhase(subscription, useNowMs());
  const isPro = user.tier === 'pro';

  function describePhase(): string {
    if (phase === 'none' || subscription.expiresAt === null) {
      return t(isPro ? 'upgrade.summary' : 'account.subscription.phases.none');
    }
    const { date } = getLocalTime(Date.parse(subscription.expiresAt), timeZone);
    return t(`account.subscription.phases.${phase}`, {
      day: formatMonthDay(date, locale, 'long'),
      year: date.slice(0, 4),
    });
  }

  return (
    <ListRow
      icon={phase === 'grace' ? 'alert-circle' : 'sparkles'}
      iconTone={phase === 'grace' ? 'stale' : 'accent'}
      title={t(`account.subscription.plans.${isPro ? (subscription.plan ?? 'pro') : 'free'}`)}
      subtitle={describePhase()}
      onPress={isPro ? undefined : () => router.push('/upgrade')}
    />
  );
}

function ManagementRow({ store }: { store: Store }): ReactNode {
  const t = useTranslator();
  const openUrl = useUrlOpener();

  return (
    <ListRow
      role="link"
      icon="card"
      title={t('account.subscription.manage')}
      subtitle={t(`account.subscription.stores.${store}`)}
      trailingIcon="open-outline"
      onPress={() => openUrl(MANAGEMENT_URLS[store])}
    />
  );
}

/** The plan with its renewal date, the link to manage it, and Restore. */
export function SubscriptionRows({ account }: { account: Account }): ReactNode {
  const t = useTranslator();
  const palette = usePalette();
  const { result, runningType, runRequest } = useStoreFlow('account');
  const { store } = account.subscription;
  return (
    <DividedList>
      <PlanRow account={account} />
      {store !== null && <ManagementRow store={store} />}
      {runningType === null ? (
        <ListRow
          icon="refresh-circle"
          title={t('upgrade.restore')}
          trailingIcon={null}
          onPress={() => runRequest({ type: 'restore' })}
        />
      ) : (
        <ListRow icon="refresh-circle" title={t('upgrade.restoring')}>
          <ActivityIndicator color={palette.accent} />
        </ListRow>
      )}
      {result && <OutcomeNotice result={result} style={styles.notice} />}
    </DividedList>
  );
}

const styles = StyleSheet.create({ notice: { paddingVertical: SPACING.gap } });

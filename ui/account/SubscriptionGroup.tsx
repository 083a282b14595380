import type { Account } from '@nordet/core/account/account';
import { formatMonthDay } from '@nordet/core/locale/timeFormat';
import { getLocalTime } from '@nordet/core/time/timeZone';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useDeviceTimeZone, useLocale, useTranslator } from '../../state/settings/preferences';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';

export function SubscriptionGroup({ account }: { account: Account }): ReactNode {
  const { tier } = account.user;
  const { status, plan, expiresAt } = account.subscription;
  const t = useTranslator();
  const locale = useLocale();
  const timeZone = useDeviceTimeZone();

  function describeStatus(): string {
    if (status === 'none' || expiresAt === null) {
      return t(tier === 'pro' ? 'upgrade.summary' : 'account.subscription.statuses.none');
    }
    const { date } = getLocalTime(Date.parse(expiresAt), timeZone);
    return t(`account.subscription.statuses.${status}`, {
      day: formatMonthDay(date, locale, 'long'),
      year: date.slice(0, 4),
    });
  }

  return (
    <ListGroup title={t('account.subscription.title')}>
      <ListRow
        icon="sparkles"
        iconTone={status === 'grace' ? 'stale' : 'accent'}
        title={t(`account.subscription.plans.${tier === 'pro' ? (plan ?? tier) : tier}`)}
        subtitle={describeStatus()}
        onPress={tier === 'free' ? () => router.push('/upgrade') : undefined}
      />
    </ListGroup>
  );
}

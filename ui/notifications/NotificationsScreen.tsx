import type { ReactNode } from 'react';

import { useAccount, useTier } from '../../state/account/useAccount';
import { useTranslator } from '../../state/settings/preferences';
import { SyncFailureCard } from '../account/SyncFailureCard';
import { BriefGroup } from '../brief/BriefGroup';
import { LockedBriefRow } from '../brief/LockedBriefRow';
import { Disclaimer } from '../components/Disclaimer';
import { ListGroup } from '../components/ListGroup';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScrollScreen } from '../components/ScrollScreen';
import { PlaceToggles } from './PlaceToggles';
import { PushStatusCard } from './PushStatusCard';
import { QuietHoursGroup } from './QuietHoursGroup';
import { SignInInvitation } from './SignInInvitation';
import { TestPushRow } from './TestPushRow';

export function NotificationsScreen(): ReactNode {
  const t = useTranslator();
  const isSignedIn = useAccount() !== null;
  const isPro = useTier() === 'pro';
  return (
    <ScrollScreen header={<ScreenHeader title={t('notifications.title')} />}>
      {isSignedIn ? (
        <>
          <PushStatusCard />
          <SyncFailureCard />
          <PlaceToggles />
          <QuietHoursGroup />
          {isPro && <BriefGroup />}
          <ListGroup title={t('notifications.more')}>
            {!isPro && <LockedBriefRow />}
            <TestPushRow />
          </ListGroup>
        </>
      ) : (
        <SignInInvitation />
      )}
      <Disclaimer />
    </ScrollScreen>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSourceHealth } from '../../state/health/useSourceHealth';
import { useTranslator } from '../../state/settings/preferences';
import { useSetting } from '../../state/settings/useSetting';
import { AccountPanel } from '../account/AccountPanel';
import { AppText } from '../components/AppText';
import { Disclaimer } from '../components/Disclaimer';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { ScrollScreen } from '../components/ScrollScreen';
import { PROFILE_ICONS } from '../interests/interestIcons';
import { NotificationsRow } from '../notifications/NotificationRows';
import { PermissionRequestCard } from '../notifications/PermissionRequestCard';
import { DisplaySettings } from './DisplaySettings';

export function SettingsScreen(): ReactNode {
  const t = useTranslator();
  const [profile] = useSetting('interestProfile');
  const { status } = useSourceHealth();
  return (
    <ScrollScreen hasTabBar>
      <AppText variant="title" role="heading">
        {t('common.tabs.settings')}
      </AppText>
      <AccountPanel />
      <PermissionRequestCard />
      <ListGroup title={t('settings.groups.personal')}>
        <NotificationsRow />
        <ListRow
          icon={profile ? PROFILE_ICONS[profile] : 'heart'}
          title={t('interests.title')}
          subtitle={profile ? t(`interests.profiles.${profile}`) : t('interests.notChosen')}
          onPress={() => router.push('/interests')}
        />
        <ListRow
          icon="sparkles"
          title={t('upgrade.name')}
          subtitle={t('upgrade.summary')}
          onPress={() => router.push('/upgrade')}
        />
      </ListGroup>
      <DisplaySettings />
      <ListGroup title={t('settings.groups.about')}>
        <ListRow
          icon="pulse"
          iconTone={status === 'ok' || status === 'loading' ? 'accent' : 'stale'}
          title={t('settings.sources.title')}
          subtitle={t(`settings.sources.summary.${status}`)}
          onPress={() => router.push('/sources')}
        />
        <ListRow
          icon="lock-closed"
          title={t('settings.privacy.title')}
          subtitle={t('settings.privacy.summary')}
          onPress={() => router.push('/privacy')}
        />
        <ListRow
          icon="information-circle"
          title={t('settings.about.title')}
          onPress={() => router.push('/about')}
        />
      </ListGroup>
      <Disclaimer />
    </ScrollScreen>
  );
}

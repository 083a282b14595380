import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { settings } from '../../locales/en/settings';
import { useTranslator } from '../../state/settings/preferences';
import { SPACING } from '../../theme/tokens';
import { LegalLinks } from '../account/LegalLinks';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import type { IconName } from '../components/Icon';
import { IconTile } from '../components/IconTile';
import { NavyPanel } from '../components/NavyPanel';
import { Notice } from '../components/Notice';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScrollScreen } from '../components/ScrollScreen';

const TOPICS: { name: keyof typeof settings.privacy.topics; icon: IconName }[] = [
  { name: 'location', icon: 'navigate' },
  { name: 'places', icon: 'location' },
  { name: 'search', icon: 'search' },
  { name: 'analytics', icon: 'stats-chart' },
];

export function PrivacyScreen(): ReactNode {
  const t = useTranslator();
  return (
    <ScrollScreen header={<ScreenHeader title={t('settings.privacy.title')} />}>
      <NavyPanel style={styles.panel}>
        <IconTile icon="lock-closed" size={44} />
        <AppText variant="headline">{t('settings.privacy.summary')}</AppText>
        <AppText>{t('settings.privacy.neverSold')}</AppText>
      </NavyPanel>
      {TOPICS.map(({ name, icon }) => (
        <Card key={name}>
          <Notice icon={icon} title={t(`settings.privacy.topics.${name}.title`)} />
          <AppText>{t(`settings.privacy.topics.${name}.text`)}</AppText>
        </Card>
      ))}
      <LegalLinks />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ panel: { gap: SPACING.small } });

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import appConfig from '../../app.json';
import { useTranslator } from '../../state/settings/preferences';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { Notice } from '../components/Notice';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScrollScreen } from '../components/ScrollScreen';
import { useUrlOpener } from '../components/useUrlOpener';

export function AboutScreen(): ReactNode {
  const t = useTranslator();
  const openUrl = useUrlOpener();
  const { name, version } = appConfig.expo;
  return (
    <ScrollScreen header={<ScreenHeader title={t('settings.groups.about')} />}>
      <View style={styles.identity}>
        <Image aria-hidden source={require('../../assets/brand/icon.png')} style={styles.icon} />
        <AppText variant="title">{name}</AppText>
        <AppText variant="caption" selectable>
          {t('settings.about.version', { version })}
        </AppText>
        <AppText style={styles.tagline}>{t('settings.about.tagline')}</AppText>
      </View>
      <Card>
        <Notice icon="megaphone" title={t('common.disclaimer')} />
        <AppText>{t('settings.about.emergencyAdvice')}</AppText>
      </Card>
      <ListGroup>
        <ListRow
          role="link"
          icon="shield-checkmark"
          title={t('warnings.openOfficialSite')}
          trailingIcon="open-outline"
          onPress={() => openUrl(t('warnings.officialUrl'))}
        />
        <ListRow
          icon="document-text"
          title={t('settings.about.licenses')}
          onPress={() => router.push('/sources')}
        />
      </ListGroup>
      <AppText variant="caption" style={styles.footnote}>
        {t('settings.about.independence')}
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', padding: SPACING.gap },
  icon: { width: 88, height: 88, marginBottom: SPACING.gap, borderRadius: RADIUS.banner },
  tagline: { marginTop: SPACING.gap, textAlign: 'center' },
  footnote: { paddingHorizontal: SPACING.gutter, textAlign: 'center' },
});

import { getLegalPagePath, type LegalPage } from '@nordet/core/account/legalPages';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../state/runtime/runtimeContext';
import { useLocale, useTranslator } from '../../state/settings/preferences';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { useToast } from '../components/Toast';
import { Touchable } from '../components/Touchable';

const LINKED_PAGES = ['terms', 'privacy'] as const;

/** Opens the server's terms of use and privacy policy in the browser. */
export function LegalLinks(): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const showToast = useToast();
  const { apiUrl, system } = useServices();

  function openPage(page: LegalPage): void {
    system
      .openUrl(apiUrl + getLegalPagePath(page, locale))
      .catch(() => showToast({ message: t('account.legal.openFailed') }));
  }

  return (
    <View style={styles.links}>
      {LINKED_PAGES.map((page) => (
        <Touchable key={page} role="link" onPress={() => openPage(page)} style={styles.link}>
          <AppText variant="caption" color="accent" weight="semibold">
            {t(`account.legal.${page}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.large,
  },
  link: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
});

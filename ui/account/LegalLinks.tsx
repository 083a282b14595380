import { getLegalPagePath, type LegalPage } from '@nordet/core/account/legalPages';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../state/runtime/runtimeContext';
import { useLocale, useTranslator } from '../../state/settings/preferences';
import { SPACING } from '../../theme/tokens';
import { TextLink } from '../components/TextLink';
import { useToast } from '../components/Toast';

const LINKED_PAGES = ['terms', 'privacy'] as const;

/** Opens the server's terms of use and privacy policy in the browser. `children` come first. */
export function LegalLinks({ children }: PropsWithChildren): ReactNode {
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
      {children}
      {LINKED_PAGES.map((page) => (
        <TextLink key={page} label={t(`account.legal.${page}`)} onPress={() => openPage(page)} />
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
});

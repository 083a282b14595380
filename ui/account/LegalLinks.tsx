import { getLegalPagePath } from '@nordet/core/account/legalPages';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../state/runtime/runtimeContext';
import { useLocale, useTranslator } from '../../state/settings/preferences';
import { SPACING } from '../../theme/tokens';
import { TextLink } from '../components/TextLink';
import { useUrlOpener } from '../components/useUrlOpener';

const LINKED_PAGES = ['terms', 'privacy'] as const;

/** Opens the server's terms of use and privacy policy in the browser. `children` come first. */
export function LegalLinks({ children }: PropsWithChildren): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const openUrl = useUrlOpener();
  const { apiUrl } = useServices();

  return (
    <View style={styles.links}>
      {children}
      <View style={styles.links}>
        {LINKED_PAGES.map((page) => (
          <TextLink
            key={page}
            label={t(`account.legal.${page}`)}
            onPress={() => openUrl(apiUrl + getLegalPagePath(page, locale))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.large,
  },
});

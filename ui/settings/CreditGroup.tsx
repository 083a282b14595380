import type { ReactNode } from 'react';

import { useLocale, useTranslator } from '../../state/settings/preferences';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { useUrlOpener } from '../components/useUrlOpener';
import { CREDITS } from './credits';

export function CreditGroup({ group }: { group: keyof typeof CREDITS }): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const openUrl = useUrlOpener();
  return (
    <ListGroup title={t(`settings.creditGroups.${group}`)}>
      {CREDITS[group].map(({ name, url }) => (
        <ListRow
          key={name}
          role="link"
          title={t(`settings.credits.${name}.title`)}
          subtitle={t(`settings.credits.${name}.detail`)}
          trailingIcon="open-outline"
          onPress={() => openUrl(typeof url === 'string' ? url : url[locale])}
        />
      ))}
    </ListGroup>
  );
}

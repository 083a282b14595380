import type { ReactNode } from 'react';

import { useServices } from '../../state/runtime/runtimeContext';
import { useLocale, useTranslator } from '../../state/settings/preferences';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { CREDITS } from './credits';

export function CreditGroup({ group }: { group: keyof typeof CREDITS }): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const { system } = useServices();
  return (
    <ListGroup title={t(`settings.creditGroups.${group}`)}>
      {CREDITS[group].map(({ name, url }) => (
        <ListRow
          key={name}
          role="link"
          title={t(`settings.credits.${name}.title`)}
          subtitle={t(`settings.credits.${name}.detail`)}
          trailingIcon="open-outline"
          onPress={() => void system.openUrl(typeof url === 'string' ? url : url[locale])}
        />
      ))}
    </ListGroup>
  );
}

import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isSelected: boolean;
  onSelect(): void;
}

/** One of a ListGroup's mutually exclusive options. */
export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps): ReactNode {
  function handlePress(): void {
    void selectionAsync();
    onSelect();
  }

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailingIcon={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      trailingIconSize={24}
      onPress={handlePress}
      {...rowProps}
    />
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentLocation, type LocationState } from '../../state/location/useCurrentLocation';
import { useTranslator } from '../../state/settings/preferences';
import { SPACING } from '../../theme/tokens';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import type { IconName } from '../components/Icon';
import { Notice } from '../components/Notice';
import { useLocationAction } from './useLocationAction';

type PromptStatus = Exclude<LocationState['status'], 'ready'>;

const ICONS: Record<PromptStatus, IconName> = {
  loading: 'locate-outline',
  undetermined: 'navigate-outline',
  denied: 'location-outline',
  unavailable: 'locate-outline',
  'outside-canada': 'earth-outline',
};

function PromptActions({ hasSearch }: { hasSearch: boolean }): ReactNode {
  const t = useTranslator();
  const action = useLocationAction();
  return (
    <View style={styles.actions}>
      {action && <Button label={action.label} onPress={action.onPress} />}
      {hasSearch && (
        <Button
          variant={action ? 'plain' : 'secondary'}
          icon="search"
          label={t('forecast.location.search')}
          onPress={() => router.push('/search')}
        />
      )}
    </View>
  );
}

/** Says why there is no current location. Returns null when there is one. */
function usePromptText(): { icon: IconName; title: string; message: string } | null {
  const t = useTranslator();
  const { status } = useCurrentLocation();
  if (status === 'ready') {
    return null;
  }
  return {
    icon: ICONS[status],
    title: t(`forecast.location.${status}.title`),
    message: t(`forecast.location.${status}.message`),
  };
}

/** Card content that says why there is no current location, and offers the next action. */
export function LocationPrompt({ hasSearch = true }: { hasSearch?: boolean }): ReactNode {
  const text = usePromptText();
  return (
    text && (
      <View style={styles.prompt}>
        <Notice {...text} titleVariant="headline" />
        <PromptActions hasSearch={hasSearch} />
      </View>
    )
  );
}

/** The same prompt, for a screen that has no other content. */
export function LocationEmptyState(): ReactNode {
  const text = usePromptText();
  return (
    text && (
      <EmptyState {...text}>
        <PromptActions hasSearch />
      </EmptyState>
    )
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.gap },
  actions: { gap: SPACING.tiny },
});

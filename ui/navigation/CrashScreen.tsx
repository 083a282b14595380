import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { PreferencesProvider } from '../../state/settings/PreferencesProvider';
import { createStylesHook } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Notice } from '../components/Notice';

function CrashNotice({ onRetry }: { onRetry(): void }): ReactNode {
  const t = useTranslator();
  return (
    <View style={useStyles().screen}>
      <Card>
        <Notice
          icon="alert-circle"
          tone="danger"
          titleVariant="headline"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        />
        <Button label={t('common.retry')} onPress={onRetry} />
      </Card>
    </View>
  );
}

/** Replaces the whole app after a render error, so it must not depend on stored settings. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => hideSplashScreen(), []);
  return (
    <PreferencesProvider language="system" theme="system">
      <CrashNotice onRetry={retry} />
    </PreferencesProvider>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.gutter,
    backgroundColor: palette.background,
  },
}));

import { MAX_QUERY_LENGTH } from '@nordet/core/search/searchPlaces';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { usePalette } from '../../theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText, useInputTextStyle } from '../components/AppText';
import { FloatingSurface } from '../components/FloatingSurface';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { navigateBack } from '../navigation/navigateBack';

const MAX_TEXT_SCALE = 1.3;

interface SearchBarProps {
  query: string;
  onChange(query: string): void;
}

export function SearchBar({ query, onChange }: SearchBarProps): ReactNode {
  const t = useTranslator();
  const palette = usePalette();
  const textStyle = useInputTextStyle({
    variant: 'label',
    weight: 'regular',
    maxScale: MAX_TEXT_SCALE,
  });
  return (
    <View style={styles.bar}>
      <FloatingSurface style={styles.field}>
        <Icon name="search" />
        <TextInput
          autoFocus
          role="searchbox"
          aria-label={t('search.label')}
          placeholder={t('search.placeholder')}
          placeholderTextColor={palette.textSecondary}
          cursorColor={palette.accent}
          allowFontScaling={false}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={onChange}
          style={[textStyle, styles.input]}
        />
        {query !== '' && (
          <Touchable
            aria-label={t('search.clear')}
            onPress={() => onChange('')}
            style={styles.button}
          >
            <Icon name="close-circle" color="textSecondary" />
          </Touchable>
        )}
      </FloatingSurface>
      <Touchable onPress={navigateBack} style={styles.button}>
        <AppText variant="label" color="accent" maxScale={MAX_TEXT_SCALE}>
          {t('common.cancel')}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gutter,
    paddingRight: 2,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingLeft: 10,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import { useState, type ReactNode } from 'react';

import type { Settings } from '../../services/storage/settingsStorage';
import { useTranslator } from '../../state/settings/preferences';
import { AppText } from '../components/AppText';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { RadioRow } from '../components/RadioRow';
import { SegmentedControl } from '../components/SegmentedControl';
import { Sheet } from '../components/Sheet';
import { useSettingField } from './useSettingField';

const LANGUAGES: Settings['language'][] = ['system', 'en', 'fr'];
const THEMES: Settings['theme'][] = ['system', 'light', 'dark'];

export function DisplaySettings(): ReactNode {
  const t = useTranslator();
  const [language, setLanguage] = useSettingField('language');
  const [theme, setTheme] = useSettingField('theme');
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  function handleLanguageSelect(newLanguage: Settings['language']): void {
    setLanguage(newLanguage);
    setIsLanguageSheetOpen(false);
  }

  return (
    <>
      <ListGroup title={t('settings.groups.display')}>
        <ListRow
          icon="language"
          title={t('settings.language')}
          onPress={() => setIsLanguageSheetOpen(true)}
        >
          <AppText color="textSecondary">{t(`settings.languages.${language}`)}</AppText>
        </ListRow>
        <ListRow icon="contrast" title={t('settings.theme')}>
          <SegmentedControl
            label={t('settings.theme')}
            options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            value={theme}
            onChange={setTheme}
          />
        </ListRow>
      </ListGroup>
      {isLanguageSheetOpen && (
        <Sheet title={t('settings.language')} onClose={() => setIsLanguageSheetOpen(false)}>
          <ListGroup>
            {LANGUAGES.map((option) => (
              <RadioRow
                key={option}
                title={t(`settings.languages.${option}`)}
                subtitle={option === 'system' ? t('settings.systemLanguageHint') : undefined}
                isSelected={option === language}
                onSelect={() => handleLanguageSelect(option)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}

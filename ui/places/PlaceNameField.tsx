import { MAX_PLACE_NAME_LENGTH, placeNameSchema } from '@nordet/core/places/savedPlace';
import { useState, type ReactNode } from 'react';

import { useTranslator } from '../../state/settings/preferences';
import { TextField } from '../components/TextField';

interface PlaceNameInput {
  text: string;
  isInvalid: boolean;
  setText(text: string): void;
  /** Returns the normalized name, or null after marking the input invalid. */
  validateName(): string | null;
}

export function usePlaceNameInput(initialText: string): PlaceNameInput {
  const [text, setText] = useState(initialText);
  const [wasValidated, setWasValidated] = useState(false);
  const name = placeNameSchema.safeParse(text).data ?? null;

  function validateName(): string | null {
    setWasValidated(true);
    return name;
  }

  return { text, isInvalid: wasValidated && name === null, setText, validateName };
}

interface PlaceNameFieldProps {
  input: PlaceNameInput;
  onSubmit(): void;
}

export function PlaceNameField({ input, onSubmit }: PlaceNameFieldProps): ReactNode {
  const t = useTranslator();
  return (
    <TextField
      label={t('places.name.label')}
      placeholder={t('places.name.placeholder')}
      error={input.isInvalid ? t('places.name.required') : null}
      autoComplete="off"
      enterKeyHint="done"
      maxLength={MAX_PLACE_NAME_LENGTH}
      value={input.text}
      onChangeText={input.setText}
      onSubmitEditing={() => onSubmit()}
    />
  );
}

import { getPlaceName } from '@nordet/core/places/placeCommunity';
import type { PlaceEdit } from '@nordet/core/places/placeEdit';
import type { SavedPlace } from '@nordet/core/places/savedPlace';
import { useState, type ReactNode } from 'react';

import { useIsPlaceReadOnly, useSavedPlaces } from '../../state/places/useSavedPlaces';
import { useLocale, useTranslator } from '../../state/settings/preferences';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { ErrorText } from '../components/ErrorText';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { Notice } from '../components/Notice';
import { Sheet } from '../components/Sheet';
import { HistoryLink } from '../history/HistoryLink';
import { PlaceInterestsRow } from '../interests/PlaceInterestsRow';
import { PlaceNameField, usePlaceNameInput } from './PlaceNameField';
import { usePlaceActions } from './usePlaceActions';

interface EditPlaceSheetProps {
  place: SavedPlace;
  onClose(): void;
}

/** Renames, moves or deletes `place` without a gesture. */
export function EditPlaceSheet({ place, onClose }: EditPlaceSheetProps): ReactNode {
  const t = useTranslator();
  const savedName = getPlaceName(place, useLocale());
  // A sync can change savedName while the sheet is open.
  const [initialName] = useState(savedName);
  const nameInput = usePlaceNameInput(initialName);
  const { places, placeLimit, editPlaces } = useSavedPlaces();
  const isReadOnly = useIsPlaceReadOnly(place);
  const { updatePlace, deletePlace } = usePlaceActions();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { id } = place;
  const index = places.findIndex((candidate) => candidate.id === id);

  // The sheet covers toasts, so it shows a failure itself while it is open.
  async function submitEdit(edit: PlaceEdit): Promise<boolean> {
    const result = await editPlaces(edit);
    setErrorMessage(result === 'saved' ? null : t(`places.errors.${result}`));
    return result === 'saved';
  }

  async function handleSave(): Promise<void> {
    const name = nameInput.validateName();
    if (name !== null && (await submitEdit({ type: 'update', id, changes: { name } }))) {
      onClose();
    }
  }

  function handleDismiss(): void {
    const name = nameInput.validateName();
    if (name !== null && name !== initialName) {
      void updatePlace(id, { name });
    }
    onClose();
  }

  function handleDelete(): void {
    onClose();
    void deletePlace(place);
  }

  return (
    <Sheet title={t('places.editTitle')} onClose={handleDismiss}>
      {isReadOnly ? (
        <Card>
          <Notice
            icon="lock-closed"
            tone="stale"
            title={savedName}
            message={t('account.readOnly.message', { limit: placeLimit })}
          />
        </Card>
      ) : (
        <PlaceNameField input={nameInput} onSubmit={handleSave} />
      )}
      <ErrorText message={errorMessage} />
      <ListGroup>
        <PlaceInterestsRow
          place={place}
          icon="heart"
          title={t('interests.title')}
          onNavigate={handleDismiss}
        />
      </ListGroup>
      <HistoryLink placeId={id} onNavigate={handleDismiss} />
      {places.length > 1 && (
        <ListGroup title={t('places.position', { position: index + 1, total: places.length })}>
          {index > 0 && (
            <ListRow
              icon="arrow-up"
              title={t('places.actions.moveUp')}
              trailingIcon={null}
              onPress={() => submitEdit({ type: 'move', id, index: index - 1 })}
            />
          )}
          {index < places.length - 1 && (
            <ListRow
              icon="arrow-down"
              title={t('places.actions.moveDown')}
              trailingIcon={null}
              onPress={() => submitEdit({ type: 'move', id, index: index + 1 })}
            />
          )}
        </ListGroup>
      )}
      {!isReadOnly && <Button label={t('common.save')} onPress={handleSave} />}
      <Button
        variant="destructive"
        icon="trash"
        label={t('places.actions.deletePlace')}
        onPress={handleDelete}
      />
    </Sheet>
  );
}

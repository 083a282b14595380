import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { COTTAGE, WORK } from '../../builders/savedPlace';
import { createPlacesDatabase } from '../../support/placesDatabase';
import { advanceTime, renderApp } from '../support/renderApp';

async function renderPlaces() {
  await renderApp('/forecast', { database: await createPlacesDatabase([WORK, COTTAGE]) });
  await screen.findByLabelText('Change place. Ottawa, 1 of 3');
}

async function swipePage(translationX: number, velocityX = 0) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('place-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX },
    ]),
  );
  await advanceTime(0);
}

it('moves one place on a fast swipe', async () => {
  await renderPlaces();

  await swipePage(-60, -5000);

  expect(screen.getByLabelText('Change place. Work, 2 of 3')).toBeOnTheScreen();
});

it('stays on the place after a short, slow drag', async () => {
  await renderPlaces();

  await swipePage(-60);

  expect(screen.getByLabelText('Change place. Ottawa, 1 of 3')).toBeOnTheScreen();
});

it('changes place from the indicator without a gesture', async () => {
  await renderPlaces();

  fireEvent.press(screen.getByLabelText(/^Change place/));
  fireEvent.press(screen.getByText('Cottage'));

  expect(await screen.findByLabelText('Change place. Cottage, 3 of 3')).toBeOnTheScreen();
});

it('hides the neighboring page from screen readers', async () => {
  await renderPlaces();

  expect(screen.getByText('Work', { includeHiddenElements: true })).not.toBeVisible();
});

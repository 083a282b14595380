import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

it('says so when the official site cannot be opened', async () => {
  const { services } = await renderApp('/forecast');
  jest.mocked(services.system.openUrl).mockRejectedValue(new Error('No browser'));

  fireEvent.press(await screen.findByRole('link', { name: /^Warnings unavailable/ }));

  expect(await screen.findByText('Couldn’t open this page.')).toBeOnTheScreen();
});

import { SECOND_MS } from '@nordet/core/time/durations';
import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeBillingGateway } from '../../../dev/fakes/fakeBillingGateway';
import { advanceTime, renderApp } from '../support/renderApp';

it('leads with the feature that opened it', async () => {
  await renderApp('/upgrade?feature=rewind');

  expect(await screen.findByRole('heading', { name: /Rewind the radar/ })).toBeOnTheScreen();
});

it('shows the yearly price with its computed saving', async () => {
  await renderApp('/upgrade');

  expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(
    /Save 44%.*\$19\.99/,
  );
});

it('says that prices are unavailable when the store times out', async () => {
  const billing = createFakeBillingGateway();
  jest.spyOn(billing, 'getProducts').mockReturnValue(new Promise(() => undefined));
  await renderApp('/upgrade', { services: { billing } });
  await screen.findByLabelText('Loading prices');

  await advanceTime(10 * SECOND_MS);

  expect(await screen.findByText('Prices are unavailable')).toBeOnTheScreen();
});

it('loads the prices on a retry', async () => {
  const billing = createFakeBillingGateway();
  jest.spyOn(billing, 'getProducts').mockRejectedValueOnce(new Error('SERVICE_UNAVAILABLE'));
  await renderApp('/upgrade', { services: { billing } });

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('$2.99')).toBeOnTheScreen();
});

import { KELOWNA, OTTAWA, VANCOUVER } from '../builders/points';
import { signInAsPro } from '../e2e/support/proActions';
import { captureState } from './support/captureState';

const PLACE_ID = '0b0f4c1e-52d6-4a57-9a55-6f1d1c2f7a10';

async function openHistory(context, place: object) {
  await context.weather.seedHistory();
  await signInAsPro(context, [{ ...place, id: PLACE_ID }]);
  await context.app.open(`/history/${PLACE_ID}`);
  await context.page.getByText(/^(Last 30 days|30 derniers jours)/).waitFor();
}

captureState('history-fires', (context) => openHistory(context, { ...KELOWNA, name: 'Kelowna' }));

captureState('history-alerts', (context) => openHistory(context, { ...OTTAWA, name: 'Home' }));

captureState('history-empty', (context) =>
  openHistory(context, { ...VANCOUVER, name: 'Vancouver' }),
);

captureState('history-failed', async (context) => {
  await context.page.route('**/places/*/history', (route) => route.abort());
  await openHistory(context, { ...OTTAWA, name: 'Home' });
  await context.page.getByRole('button', { name: /Try again|Réessayer/ }).waitFor();
});

captureState('history-locked', async ({ app, page }) => {
  await app.open(`/history/${PLACE_ID}`);
  await page.getByRole('button', { name: /Nordet Pro/ }).waitFor();
});

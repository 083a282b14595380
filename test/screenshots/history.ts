import { KELOWNA, OTTAWA, VANCOUVER } from '../builders/points';
import { signInAsPro } from '../e2e/support/proActions';
import { captureState } from './support/captureState';
import { stallRequests } from './support/stallRequests';

async function openPlaceSheet(context, place: object) {
  const { page } = context;
  await signInAsPro(context, [place]);
  await page.getByRole('tab', { name: /Places|Lieux/ }).click();
  await page.getByRole('button', { name: /^(Edit|Modifier)/ }).click();
}

async function openHistory(context, place: object) {
  const { page, weather } = context;
  await weather.seedHistory();
  await openPlaceSheet(context, place);
  await page.getByRole('button', { name: /^Histor/ }).click();
  await page.getByText(/^(Last 30 days|30 derniers jours)/).waitFor();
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
  await app.open('/history/home');
  await page.getByRole('button', { name: /Nordet Pro/ }).waitFor();
});

captureState('history-loading', async (context) => {
  const { page } = context;
  await openPlaceSheet(context, { ...OTTAWA, name: 'Home' });
  await page.evaluate(stallRequests);
  await page.getByRole('button', { name: /^Histor/ }).click();
});

captureState('history-offline', async (context) => {
  await openHistory(context, { ...OTTAWA, name: 'Sainte-Madeleine-de-la-Rivière-Madeleine' });
  await context.page.getByRole('img', { name: /30/ }).waitFor();
  await context.app.setDevice({ isOnline: false });
  await context.page.getByRole('button', { name: /Try again|Réessayer/ }).waitFor();
});

captureState('history-missing-place', async (context) => {
  await signInAsPro(context);
  await context.app.open('/history/deleted');
  await context.page.getByRole('button', { name: /Places|lieux/ }).waitFor();
});

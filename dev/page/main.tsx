import './page.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import axios from 'axios';
import { createRoot } from 'react-dom/client';

import { ALERT_COLORS, PALETTES } from '../../theme/palettes';
import { pageConfigSchema } from '../controls/pageConfig';
import { DevPage } from './DevPage';

/** Exposes the app's palette to the style sheets as custom properties. */
function applyPalette(): void {
  const appearance = matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
  const { style } = document.documentElement;
  style.colorScheme = appearance;
  for (const [name, color] of Object.entries(PALETTES[appearance])) {
    style.setProperty(`--${name}`, color);
  }
  for (const [name, { fill }] of Object.entries(ALERT_COLORS)) {
    style.setProperty(`--alert-${name}`, fill);
  }
}

// Every request goes to loopback, which also works while the browser reports no network.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', refetchInterval: 2000 },
    mutations: { networkMode: 'always' },
  },
});
const config = pageConfigSchema.parse((await axios.get('/config')).data);

applyPalette();
createRoot(document.body.appendChild(document.createElement('div'))).render(
  <QueryClientProvider client={queryClient}>
    <DevPage config={config} />
  </QueryClientProvider>,
);

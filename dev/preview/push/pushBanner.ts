import './pushBanner.css';

import type { PushPayload } from '@nordet/core/notifications/pushPayload';
import { SECOND_MS } from '@nordet/core/time/durations';

const BANNER_DURATION_MS = 12 * SECOND_MS;

const container = document.body.appendChild(document.createElement('div'));
container.className = 'push-banners';

function createTextElement(tagName: string, textContent: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent });
}

/** Shows the stand-in for the system's notification banner, above the app. */
export function showPushBanner({ title, body }: PushPayload, onTap: () => void): void {
  const banner = document.createElement('button');
  banner.append(createTextElement('strong', title), createTextElement('span', body));
  banner.addEventListener('click', () => {
    banner.remove();
    onTap();
  });
  container.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

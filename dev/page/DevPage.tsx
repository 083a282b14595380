import type { ReactNode } from 'react';

import type { PageConfig } from '../controls/pageConfig';
import { PhoneFrame } from './components/PhoneFrame';
import { AlertsSection } from './sections/AlertsSection';
import { CompassSection } from './sections/CompassSection';
import { FeedsSection } from './sections/FeedsSection';
import { InboxSection } from './sections/InboxSection';
import { PhoneSection } from './sections/PhoneSection';
import { PushesSection } from './sections/PushesSection';
import { ScenarioSection } from './sections/ScenarioSection';
import { StoreSection } from './sections/StoreSection';
import { WatchSection } from './sections/WatchSection';

export function DevPage({ config }: { config: PageConfig }): ReactNode {
  const { isLive, apiUrl, previewUrl } = config;
  return (
    <div className="page">
      <PhoneFrame previewUrl={previewUrl} />
      <main>
        <header>
          <h1>Nordet development</h1>
          {isLive ? (
            <p className="notice accent">
              <strong>Live weather.</strong> It comes from the providers in the environment.
            </p>
          ) : (
            <p className="notice stale">
              <strong>Sample weather.</strong> Every reading, echo and alert here is invented.
            </p>
          )}
        </header>
        <div className="sections">
          {!isLive && <ScenarioSection />}
          <PhoneSection />
          <CompassSection />
          <InboxSection />
          <PushesSection apiUrl={apiUrl} isLive={isLive} />
          {!isLive && <FeedsSection apiUrl={apiUrl} />}
          {!isLive && <AlertsSection />}
          <StoreSection apiUrl={apiUrl} />
          <WatchSection />
        </div>
      </main>
    </div>
  );
}

import './phoneFrame.css';

import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';

import { subscribeToDevice } from '../previewDevice';
import { SegmentedPicker } from './OptionPickers';

const REGULAR_SIZE = { width: 390, height: 844 };
const SIZE_OPTIONS = [
  { label: '320 pt', value: { width: 320, height: 693 } },
  { label: '390 pt', value: REGULAR_SIZE },
  { label: '430 pt', value: { width: 430, height: 932 } },
];
/** The height of the page's padding, the bezel and the size picker. */
const SURROUNDING_HEIGHT_PX = 128;

function subscribeToResize(handleResize: () => void): () => void {
  window.addEventListener('resize', handleResize);
  return () => window.removeEventListener('resize', handleResize);
}

/** An iframe gives the app a phone's window dimensions, and confines its modals to the phone. */
export function PhoneFrame({ previewUrl }: { previewUrl: string }): ReactNode {
  const [size, setSize] = useState(REGULAR_SIZE);
  const windowHeight = useSyncExternalStore(subscribeToResize, () => window.innerHeight);
  const scale = Math.min(1, (windowHeight - SURROUNDING_HEIGHT_PX) / size.height);
  useEffect(() => subscribeToDevice(), []);

  return (
    <aside className="phone-column">
      <div className="phone" style={{ width: size.width * scale, height: size.height * scale }}>
        <div className="phone-screen" style={{ ...size, scale }}>
          <p className="phone-placeholder">Metro is bundling the app…</p>
          <iframe title="Nordet preview" src={previewUrl} />
          <div className="phone-camera" />
          <div className="phone-home-indicator" />
        </div>
      </div>
      <SegmentedPicker label="Width" options={SIZE_OPTIONS} value={size} onChange={setSize} />
    </aside>
  );
}

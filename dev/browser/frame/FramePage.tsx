import './FramePage.css';

import { type ReactElement, useSyncExternalStore } from 'react';

import { DEV_CONTROLS_EVENT, type DevControls } from '../DevControls';
import { ControlPanel } from './ControlPanel';
import { WidgetPanel } from './WidgetPanel';

function subscribeToControls(listener: () => void): () => void {
  window.addEventListener(DEV_CONTROLS_EVENT, listener);
  return () => window.removeEventListener(DEV_CONTROLS_EVENT, listener);
}

function getControls(): DevControls | undefined {
  return window.brimfulDev;
}

/** The iframe gives the app a phone-sized window, which modals and window dimensions follow. */
export function FramePage(): ReactElement {
  const controls = useSyncExternalStore(subscribeToControls, getControls);

  return (
    <main className="frame-page">
      {controls && <ControlPanel controls={controls} />}
      <iframe className="phone" title="Brimful" src={window.location.href} />
      {controls && <WidgetPanel controls={controls} />}
    </main>
  );
}

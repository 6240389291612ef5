import './SystemBars.css';

import { type ReactElement, useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import type { SimulatedDevice } from '../simulatedDevice';

/** The status bar and the home bar. They are always drawn inside the frame page. */
export function SystemBars({ device }: { device: SimulatedDevice }): ReactElement | null {
  const hasSystemBars = useStore(device.persistentState, (state) => state.hasSystemBars);
  const isVisible = hasSystemBars || window.frameElement !== null;

  useLayoutEffect(() => {
    document.documentElement.classList.toggle('has-system-bars', isVisible);
  }, [isVisible]);

  if (!isVisible) return null;

  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        <svg width="78" height="13" viewBox="0 0 78 13" fill="currentColor">
          <rect y="8" width="3.2" height="4.5" rx="1" />
          <rect x="5" y="5.8" width="3.2" height="6.7" rx="1" />
          <rect x="10" y="3.3" width="3.2" height="9.2" rx="1" />
          <rect x="15" y="0.8" width="3.2" height="11.7" rx="1" />
          <path d="M34.5 12.6 31.9 10a3.7 3.7 0 0 1 5.2 0Z" />
          <g fill="none" stroke="currentColor">
            <path d="M27 5a10.6 10.6 0 0 1 15 0M29.9 8a6.5 6.5 0 0 1 9.2 0" strokeWidth="2.2" />
            <rect x="50.5" y="0.5" width="24" height="12" rx="3.8" opacity="0.4" />
          </g>
          <rect x="52" y="2" width="21" height="9" rx="2.4" />
          <path d="M76 4.5a2.1 2.1 0 0 1 0 4Z" opacity="0.45" />
        </svg>
      </div>
      <div className="home-bar" />
    </div>
  );
}

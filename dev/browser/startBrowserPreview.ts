import './page.css';

import { registerRootComponent } from 'expo';

import { FramePage } from './frame/FramePage';
import { loadSystemFont } from './loadSystemFont';
import { startPhoneApp } from './startPhoneApp';

const MIN_FRAME_WINDOW_WIDTH = 760;

/** A wide window shows the frame page, whose phone-sized iframe loads this same entry point. */
export async function startBrowserPreview(): Promise<void> {
  await loadSystemFont();
  if (window.innerWidth >= MIN_FRAME_WINDOW_WIDTH) {
    registerRootComponent(FramePage);
  } else {
    await startPhoneApp();
  }
}

const LONG_PRESS_DURATION_MS = 300;

/**
 * A browser starts to scroll on the first touchmove and cancels the pointer, which would end a
 * long-press drag. Only a non-passive listener can prevent that.
 */
export function preventScrollAfterLongPress(): void {
  let touchStartTime = 0;
  document.addEventListener(
    'touchstart',
    (event) => {
      touchStartTime = event.timeStamp;
    },
    { capture: true },
  );
  document.addEventListener(
    'touchmove',
    (event) => {
      // The event is not cancelable once scrolling has started.
      if (event.cancelable && event.timeStamp - touchStartTime >= LONG_PRESS_DURATION_MS) {
        event.preventDefault();
      }
    },
    { capture: true, passive: false },
  );
}

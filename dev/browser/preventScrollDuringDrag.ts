/**
 * A browser starts to scroll on the first touchmove and cancels the pointer, which would end a
 * drag. Only a non-passive listener can prevent that.
 */
export function preventScrollDuringDrag(): void {
  document.addEventListener(
    'touchmove',
    (event) => {
      // The event is not cancelable once scrolling has started.
      if (event.cancelable && document.querySelector('[data-testid="drag-overlay"]')) {
        event.preventDefault();
      }
    },
    { capture: true, passive: false },
  );
}

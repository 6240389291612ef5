function isDragging(): boolean {
  return document.querySelector('[data-testid="drag-overlay"]') !== null;
}

/** On a phone, an active drag cancels scrolling and presses. A browser has to be told to. */
export function isolateDragGesture(): void {
  // Scrolling would cancel the pointer. Only a non-passive listener can prevent it from starting.
  document.addEventListener(
    'touchmove',
    (event) => {
      if (event.cancelable && isDragging()) event.preventDefault();
    },
    { capture: true, passive: false },
  );

  let isDrop = false;
  document.addEventListener('pointerup', () => (isDrop = isDragging()), { capture: true });
  document.addEventListener(
    'click',
    (event) => {
      if (isDrop) event.stopPropagation();
      isDrop = false;
    },
    { capture: true },
  );
}

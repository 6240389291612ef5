import noop from 'lodash/noop';

import { createSerialQueue, type SerialQueue } from './createSerialQueue';

/** Long enough for the screen to paint a change before the listeners take the JavaScript thread. */
const DISPATCH_DELAY_MS = 100;

type Listener<Event> = (event: Event) => Promise<void>;

interface DeferredEmitter<Event> {
  /** Returns the unsubscribe function. */
  addListener(listener: Listener<Event>): () => void;
  emitEvent(event: Event): void;
  /** Dispatches the pending events at once, and resolves when every listener has handled them. */
  flushEvents(): Promise<void>;
}

/** Each listener receives the events in order, one at a time, whether or not it rejects. */
export function createDeferredEmitter<Event>(): DeferredEmitter<Event> {
  const queuesByListener = new Map<Listener<Event>, SerialQueue>();
  const pendingEvents: Event[] = [];
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function dispatchPendingEvents(): void {
    clearTimeout(timeoutId);
    timeoutId = undefined;
    for (const event of pendingEvents.splice(0)) {
      for (const [listener, queue] of queuesByListener) {
        queue.enqueueTask(() => listener(event)).catch(noop);
      }
    }
  }

  return {
    addListener(listener) {
      queuesByListener.set(listener, createSerialQueue());
      return () => queuesByListener.delete(listener);
    },
    emitEvent(event) {
      pendingEvents.push(event);
      timeoutId ??= setTimeout(dispatchPendingEvents, DISPATCH_DELAY_MS);
    },
    async flushEvents() {
      dispatchPendingEvents();
      await Promise.all(Array.from(queuesByListener.values(), (queue) => queue.waitForTasks()));
    },
  };
}

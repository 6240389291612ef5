import { createDeferredEmitter } from './createDeferredEmitter';

function createSubscribedEmitter() {
  const emitter = createDeferredEmitter<number>();
  const listener = jest.fn(async (_event: number) => {});
  return { emitter, listener, removeListener: emitter.addListener(listener) };
}

const createPendingPromise = () => new Promise<void>(() => {});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('createDeferredEmitter', () => {
  it('calls no listener within a frame of the event', async () => {
    const { emitter, listener } = createSubscribedEmitter();

    emitter.emitEvent(1);
    await jest.advanceTimersByTimeAsync(17);

    expect(listener).not.toHaveBeenCalled();
  });

  it('delivers every event in order', async () => {
    const { emitter, listener } = createSubscribedEmitter();

    [1, 2].forEach(emitter.emitEvent);
    await jest.runAllTimersAsync();
    emitter.emitEvent(3);
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[1], [2], [3]]);
  });

  it('delivers without the timer in flushEvents', async () => {
    const { emitter, listener } = createSubscribedEmitter();

    emitter.emitEvent(1);
    await emitter.flushEvents();

    expect(listener.mock.calls).toEqual([[1]]);
  });

  it('does not overlap the calls of one listener', async () => {
    const { emitter, listener } = createSubscribedEmitter();
    listener.mockImplementationOnce(createPendingPromise);

    [1, 2].forEach(emitter.emitEvent);
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[1]]);
  });

  it('does not let a slow listener delay another', async () => {
    const { emitter, listener } = createSubscribedEmitter();
    emitter.addListener(createPendingPromise);

    [1, 2].forEach(emitter.emitEvent);
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[1], [2]]);
  });

  it('continues after a listener rejects', async () => {
    const { emitter, listener } = createSubscribedEmitter();
    listener.mockRejectedValueOnce(new Error('Listener failed'));

    [1, 2].forEach(emitter.emitEvent);
    await emitter.flushEvents();

    expect(listener.mock.calls).toEqual([[1], [2]]);
  });

  it('skips a removed listener', async () => {
    const { emitter, listener, removeListener } = createSubscribedEmitter();

    emitter.emitEvent(1);
    removeListener();
    await emitter.flushEvents();

    expect(listener).not.toHaveBeenCalled();
  });
});

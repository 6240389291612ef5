import { createProgressReporter, scaleProgress } from './progress';

describe('createProgressReporter', () => {
  it('reports each percent once', async () => {
    const onPercentChange = jest.fn();
    const reportProgress = createProgressReporter(new AbortController().signal, onPercentChange);
    for (const fraction of [0, 0.004, 0.5, 0.501, 1]) await reportProgress(fraction);

    expect(onPercentChange.mock.calls).toEqual([[0], [50], [100]]);
  });

  it('lets a pending event cancel the task', async () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);

    await expect(createProgressReporter(controller.signal, jest.fn())(0.5)).rejects.toThrow(
      'cancelled',
    );
  });
});

describe('scaleProgress', () => {
  it('maps the fraction of a step to its range', async () => {
    const reportProgress = jest.fn();
    await scaleProgress(reportProgress, 0.5, 1)(0.5);

    expect(reportProgress).toHaveBeenCalledWith(0.75);
  });
});

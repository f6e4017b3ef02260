import { SyncScheduler } from './sync-scheduler';

function createSlowTask(needsRetry = false) {
  return jest.fn(
    (_signal: AbortSignal) =>
      new Promise<boolean>((resolve) => setTimeout(resolve, 1_000, needsRetry)),
  );
}

describe('SyncScheduler', () => {
  beforeEach(() => jest.useFakeTimers({ now: 0 }));
  afterEach(() => jest.useRealTimers());

  it('answers any number of requests during a sync with one more, after it', async () => {
    const scheduler = new SyncScheduler();
    const task = createSlowTask();

    for (let count = 0; count < 5; count += 1) void scheduler.request(task);
    await jest.advanceTimersByTimeAsync(999);
    expect(task).toHaveBeenCalledTimes(1);

    await jest.advanceTimersByTimeAsync(60_000);
    expect(task).toHaveBeenCalledTimes(2);
  });

  it('doubles the retry delay up to 15 minutes', async () => {
    const startTimes: number[] = [];
    void new SyncScheduler().request(async () => startTimes.push(Date.now() / 1_000) < 11);

    await jest.runAllTimersAsync();

    const delays = startTimes.slice(1).map((time, index) => time - startTimes[index]!);
    expect(delays).toEqual([5, 10, 20, 40, 80, 160, 320, 640, 900, 900]);
  });

  it('returns to the first delay after a complete sync', async () => {
    const scheduler = new SyncScheduler();
    const task = jest.fn(async () => true);
    task.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
    await scheduler.request(task);
    await jest.advanceTimersByTimeAsync(5_000);

    await scheduler.request(task);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(task).toHaveBeenCalledTimes(4);
  });

  it('returns to the first delay after a new request', async () => {
    const scheduler = new SyncScheduler();
    const task = jest.fn(async () => true);
    for (let count = 0; count < 10; count += 1) await scheduler.request(task);

    await jest.advanceTimersByTimeAsync(5_000);

    expect(task).toHaveBeenCalledTimes(11);
  });

  it('aborts the running sync on stop and does not retry it', async () => {
    const scheduler = new SyncScheduler();
    const task = createSlowTask(true);
    void scheduler.request(task);

    void scheduler.stop();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(task.mock.calls.map(([signal]) => signal.aborted)).toEqual([true]);
  });
});

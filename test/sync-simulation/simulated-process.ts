/** One launch of the app. After a kill no call to a service starts or returns, as on a phone. */
export class SimulatedProcess {
  isKilled = false;
  private remainingCallCount = Infinity;
  private onKill = () => {};

  /** Returns `service` with each of its methods tied to this process. */
  attachService<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get: (target, name) => {
        const member = Reflect.get(target, name);
        if (typeof member !== 'function') return member;
        return (...parameters: unknown[]) => this.runCall(() => member.apply(target, parameters));
      },
    });
  }

  /** Runs `task`, and kills the process if it makes more than `callCount` calls to services. */
  async runUntilKilled(callCount: number, task: () => Promise<unknown>): Promise<void> {
    this.remainingCallCount = callCount;
    try {
      await Promise.race([new Promise<void>((resolve) => (this.onKill = resolve)), task()]);
    } finally {
      this.remainingCallCount = Infinity;
    }
  }

  private async runCall(call: () => Promise<unknown>): Promise<unknown> {
    this.remainingCallCount -= 1;
    if (this.remainingCallCount < 0) {
      this.isKilled = true;
      this.onKill();
    }
    const result = this.isKilled ? null : await call();
    return this.isKilled ? new Promise(() => {}) : result;
  }
}

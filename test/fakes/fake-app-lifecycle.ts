import type { AppLifecycle, LifecycleState } from '@/services/app-lifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly listeners = new Set<(state: LifecycleState) => void>();

  subscribe(listener: (state: LifecycleState) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitState(state: LifecycleState): void {
    for (const listener of this.listeners) listener(state);
  }
}

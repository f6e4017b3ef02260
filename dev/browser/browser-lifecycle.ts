import { FakeAppLifecycle } from '../../test/fakes/fake-app-lifecycle';
import { delay } from '../delay';

/** Long enough for the app to finish what it does on entering the background. */
const BACKGROUND_WORK_MS = 300;

const getRealTime = Date.now;

/** A hidden tab counts as an app in the background. */
export class BrowserLifecycle extends FakeAppLifecycle {
  constructor() {
    super();
    document.addEventListener('visibilitychange', () => {
      this.emitState(document.hidden ? 'background' : 'active');
    });
  }

  /** Enters the background with the clock set back by `durationMs`, and returns at the real time. */
  async simulateBackground(durationMs: number): Promise<void> {
    Date.now = () => getRealTime() - durationMs;
    this.emitState('inactive');
    this.emitState('background');
    await delay(BACKGROUND_WORK_MS);
    Date.now = getRealTime;
    this.emitState('active');
  }
}

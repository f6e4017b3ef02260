import type { AuthenticationOutcome, AuthenticationRequest } from '@/services/authenticator';
import { settingsChanged } from '@/store/settings-slice';
import type { AppThunk } from '@/store/store-types';

import { promptClosed, promptOpened, selectLock } from './lock-slice';

export type PromptText = Omit<AuthenticationRequest, 'allowsPasscode'>;

type AuthenticationThunk = AppThunk<Promise<AuthenticationOutcome>>;

function authenticate(request: AuthenticationRequest): AuthenticationThunk {
  return async (dispatch, getState, { services }) => {
    // Android rejects a second prompt while one is open.
    if (selectLock(getState()).isPromptOpen) return 'cancelled';
    dispatch(promptOpened());
    const outcome = await services.authenticator
      .authenticate(request)
      .catch((): AuthenticationOutcome => 'failed');
    dispatch(promptClosed({ outcome, now: Date.now() }));
    return outcome;
  };
}

/** Turns the lock off on a device with no screen lock, which could otherwise never be unlocked. */
export function unlockApp(text: PromptText): AuthenticationThunk {
  return async (dispatch) => {
    const outcome = await dispatch(authenticate({ ...text, allowsPasscode: true }));
    if (outcome === 'noPasscode') {
      dispatch(settingsChanged({ lockEnabled: false, hasLockRemovalNotice: true }));
    }
    return outcome;
  };
}

export function enableLock(text: PromptText): AuthenticationThunk {
  return async (dispatch) => {
    const outcome = await dispatch(authenticate({ ...text, allowsPasscode: false }));
    if (outcome === 'succeeded') dispatch(settingsChanged({ lockEnabled: true }));
    return outcome;
  };
}

export function disableLock(text: PromptText): AuthenticationThunk {
  return async (dispatch) => {
    const outcome = await dispatch(unlockApp(text));
    if (outcome === 'succeeded') dispatch(settingsChanged({ lockEnabled: false }));
    return outcome;
  };
}

import { AppState } from 'react-native';

import { deviceLifecycle } from './device-lifecycle';

it('reports only the three lifecycle states', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  deviceLifecycle.subscribe(listener);
  const [, emitChange] = addEventListener.mock.lastCall;

  for (const state of ['inactive', 'unknown', 'background', 'extension', 'active']) {
    emitChange(state);
  }

  expect(listener.mock.calls.flat()).toEqual(['inactive', 'background', 'active']);
});

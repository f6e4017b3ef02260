import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { IsCoveredContext } from '@/hooks/use-is-covered';
import { useOverlays } from '@/hooks/use-overlays';

import { OverlayProvider } from './overlay-provider';

function Caller({ onMount }) {
  const overlays = useOverlays();
  useEffect(() => void onMount(overlays), [onMount, overlays]);
  return null;
}

/** Calls `onMount` under a cover, and returns a function that removes the cover. */
function renderCovered(onMount) {
  const createTree = (isCovered) => (
    <GestureHandlerRootView>
      <IsCoveredContext value={isCovered}>
        <OverlayProvider>
          <Caller onMount={onMount} />
        </OverlayProvider>
      </IsCoveredContext>
    </GestureHandlerRootView>
  );
  render(createTree(true));
  return () => screen.rerender(createTree(false));
}

it('opens a sheet only once the cover is gone', () => {
  const removeCover = renderCovered(({ openSheet }) => openSheet(() => <Text>Rename</Text>));
  expect(screen.queryByText('Rename')).toBeNull();

  removeCover();

  expect(screen.getByText('Rename')).toBeOnTheScreen();
});

it('keeps a toast until the cover is gone', () => {
  const removeCover = renderCovered(({ showToast }) => showToast('Copied'));
  act(() => jest.advanceTimersByTime(60_000));

  removeCover();

  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

it.each([
  [200, 0],
  [500, 1],
])('counts a tap %d ms after a sheet opens as %d presses', (delayMs, expectedPressCount) => {
  const onPress = jest.fn();
  const removeCover = renderCovered(({ openSheet }) =>
    openSheet(() => <Text onPress={onPress}>Delete</Text>),
  );
  removeCover();
  act(() => jest.advanceTimersByTime(delayMs));

  fireEvent.press(screen.getByText('Delete'));

  expect(onPress).toHaveBeenCalledTimes(expectedPressCount);
});

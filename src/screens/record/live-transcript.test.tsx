import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { LiveTranscript } from './live-transcript';

const VIEW_HEIGHT = 200;
const WORDS = 'Book room four';

function renderTranscript() {
  render(
    <LiveTranscript transcript={{ finalText: WORDS, interimText: '' }} hint={null}>
      {null}
    </LiveTranscript>,
  );
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  return {
    scrollTo,
    emitScroll: (offset: number, contentHeight: number) =>
      fireEvent.scroll(screen.getByText(WORDS), {
        nativeEvent: {
          contentOffset: { y: offset },
          contentSize: { height: contentHeight },
          layoutMeasurement: { height: VIEW_HEIGHT },
        },
      }),
    resizeText: (height: number) =>
      fireEvent(screen.getByText(WORDS), 'layout', { nativeEvent: { layout: { height } } }),
  };
}

it('keeps following when several lines arrive before a scroll is reported', () => {
  const { emitScroll, resizeText, scrollTo } = renderTranscript();
  emitScroll(100, 420);

  resizeText(420);

  expect(scrollTo).toHaveBeenCalledWith({ y: 420, animated: false });
});

it('stops following when the user scrolls up', () => {
  const { emitScroll, resizeText, scrollTo } = renderTranscript();
  emitScroll(300, 500);
  emitScroll(100, 500);

  resizeText(530);

  expect(scrollTo).not.toHaveBeenCalled();
});

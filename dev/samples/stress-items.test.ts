import { parseJsonLines } from './stress-items';

describe('parseJsonLines', () => {
  it('reads a file with a byte order mark, CRLF line ends and other fields', () => {
    const text = '\uFEFF{"id":1,"title":"A","body":"x"}\r\n\r\n{"title":"B","body":"y"}\r\n';

    expect(parseJsonLines(text)).toEqual([
      { title: 'A', body: 'x' },
      { title: 'B', body: 'y' },
    ]);
  });

  it('names the first line that is not a note', () => {
    expect(() => parseJsonLines('{"title":"A","body":"x"}\n{"title":"B"}')).toThrow('Line 2');
  });
});

import { describeLeak } from './network-leaks';

const CONTENT_WORDS = ['garage'];

describe('describeLeak', () => {
  it.each([
    ['another host', 'https://example.invalid/model.json', null, 'leaves localhost'],
    ['content in a URL', 'http://localhost:8081/?q=Garage', null, 'carries content'],
    ['content on a socket', 'ws://localhost:8081/hot', 'east garage', 'carries content'],
    ['a request body', 'http://localhost:8081/upload', 'ZWFzdA==', 'has a request body'],
  ])('reports %s', (_description, url, body, expectedReason) => {
    expect(describeLeak({ url, body }, CONTENT_WORDS)).toBe(`${url} ${expectedReason}`);
  });

  it.each([
    ['a local file', 'http://localhost:8081/vendor/sqlite3.wasm', null],
    ['an image in memory', 'data:text/plain,garage', null],
    ["Metro's own message", 'ws://localhost:8081/hot', '{"type":"log-opt-in"}'],
  ])('accepts %s', (_description, url, body) => {
    expect(describeLeak({ url, body }, CONTENT_WORDS)).toBeNull();
  });
});

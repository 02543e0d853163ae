import {parseServerUrl} from './serverUrl';

test.each([
  ['lotwise.example.com', 'https://lotwise.example.com'],
  [' https://example.com/lotwise/ ', 'https://example.com/lotwise'],
  ['http://localhost:3000', 'http://localhost:3000'],
])('reads "%s" as %s', (text, expectedUrl) => {
  expect(parseServerUrl(text)).toBe(expectedUrl);
});

test.each(['', 'ftp://example.com', 'two words', 'name@example.com'])(
  'refuses "%s"',
  text => {
    expect(parseServerUrl(text)).toBeNull();
  },
);

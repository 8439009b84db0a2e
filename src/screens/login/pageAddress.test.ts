import { getHost, hasOrigin } from './pageAddress';

const ORIGIN = 'https://portal.example';

it.each(['https://portal.example', 'https://PORTAL.example:443/a?b#c'])('trusts %s', (pageUrl) => {
  expect(hasOrigin(pageUrl, ORIGIN)).toBe(true);
});

it.each([
  'http://portal.example/',
  'https://portal.example:8443/',
  'https://www.portal.example/',
  'https://portal.example.other.example/',
  'https://portal.example@other.example/',
  'https://other.example/https://portal.example',
  'about:blank',
  '',
])('does not trust "%s"', (pageUrl) => {
  expect(hasOrigin(pageUrl, ORIGIN)).toBe(false);
});

it('shows the host and not the user name of a URL', () => {
  expect(getHost('https://portal.example@other.example/')).toBe('other.example');
});

import { toServerUrl } from '../account/serverUrl';

test.each([
  [' Stock.Example.com ', 'https://stock.example.com'],
  ['https://stock.example.com:443/folder/1?x#y', 'https://stock.example.com'],
  ['http://stock.example.com', 'http://stock.example.com'],
  ['localhost:8080', 'http://localhost:8080'],
  ['nas.local', 'http://nas.local'],
  ['192.168.1.20:8080/', 'http://192.168.1.20:8080'],
  ['172.32.0.1', 'https://172.32.0.1'],
  ['10.example.com', 'https://10.example.com'],
  ['[::1]:8080', 'http://[::1]:8080'],
  ['[2001:db8::1]', 'https://[2001:db8::1]'],
])('%s is %s', (typed, origin) => expect(toServerUrl(typed)).toBe(origin));

test.each(['', 'http://', 'ftp://nas', 'my server', 'sam@example.com', 'nas:70000', 'nas\\x'])(
  '“%s” is no address',
  (typed) => expect(toServerUrl(typed)).toBeNull(),
);

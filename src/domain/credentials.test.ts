import { isPin, readServerAddress } from './credentials';

test('a PIN is 4 to 8 digits', () => {
  const typed = ['1234', '00000000', '123', '123456789', '12a4', '1234\n', ''];
  expect(typed.filter(isPin)).toEqual(['1234', '00000000']);
});

test.each([
  [' Docs.Example.org ', 'https://docs.example.org'],
  ['https://docs.example.org:8443/desk/', 'https://docs.example.org:8443/desk'],
  ['http://localhost:8080', 'http://localhost:8080'],
  ['HTTP://127.0.0.1:1/', 'http://127.0.0.1:1'],
  ['http://[::1]:8080', 'http://[::1]:8080'],
])('%j is the address %s', (typed, address) => {
  expect(readServerAddress(typed)).toEqual({ address });
});

test.each([
  ['http://docs.example.org', 'insecure'],
  ['http://localhost.example.org', 'insecure'],
  ['http://localhost@example.org', 'address'],
  ['ftp://example.org', 'address'],
  ['https://example.org:99999', 'address'],
  ['https://example.org?a=b', 'address'],
  ['two words', 'address'],
  ['', 'address'],
])('%j is refused: %s', (typed, problem) => {
  expect(readServerAddress(typed)).toEqual({ problem });
});

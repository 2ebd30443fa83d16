declare const structuredClone: <Value>(value: Value) => Value;

test('a value is cloned on an engine that already had structuredClone', () => {
  Object.assign(globalThis, { structuredClone: () => undefined });
  jest.isolateModules(() => require('./polyfills'));

  const value = { bytes: Uint8Array.of(1, 2), names: ['Roboto'] };
  const copy = structuredClone(value);
  expect(copy).toEqual(value);
  expect(copy.names).not.toBe(value.names);
});

export {};

import { readFileSync } from 'node:fs';

const read = (path: string) => readFileSync(path, 'utf8');

test('iOS presents and dismisses every modal through the methods that ModalTurns replaces', () => {
  const turns = read('ios/ExecDocs/ModalTurns.m');
  const [, host] = turns.match(/NSClassFromString\(@"(\w+)"\)/)!;
  const library = read(
    `node_modules/react-native/React/Fabric/Mounting/ComponentViews/Modal/${host}.mm`,
  );
  const replaced = [...turns.matchAll(/@"(\w+):animated:completion:"/g)];
  expect(replaced).toHaveLength(2);
  for (const [, method] of replaced) {
    expect(library).toMatch(
      new RegExp(`\\[self ${method}:\\S+\\s+animated:\\S+\\s+completion:`),
    );
  }
  expect(read('ios/ExecDocs.xcodeproj/project.pbxproj')).toContain(
    'ModalTurns.m in Sources',
  );
});

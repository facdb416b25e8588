import { listDevModules } from '../listDevModules';

test.each(['', '/udaya'])(
  'finds a dev module under path prefix "%s"',
  prefix => {
    const sources = [
      `${prefix}/index.js`,
      `${prefix}/dev/services/fakeBilling.ts`,
    ];

    expect(listDevModules(sources, '/udaya')).toEqual([
      '/dev/services/fakeBilling.ts',
    ]);
  },
);

test('ignores the dev directory of a package', () => {
  expect(
    listDevModules(['/index.js', '/node_modules/a/dev/b.js'], '/udaya'),
  ).toEqual([]);
});

test('rejects a source map without the entry module', () => {
  expect(() => listDevModules(['../dev/a.ts'], '/udaya')).toThrow('index.js');
});

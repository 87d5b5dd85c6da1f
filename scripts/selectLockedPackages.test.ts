import { expect, test } from 'vitest';
import { selectLockedPackages } from './selectLockedPackages';

test('selects the nearest copy of each transitive dependency, also through a cycle', () => {
  const packages = {
    'node_modules/@scope/a': { dependencies: { b: '1' } },
    'node_modules/@scope/a/node_modules/b': { dependencies: { c: '1', d: '1' } },
    'node_modules/@scope/a/node_modules/c': {},
    'node_modules/b': {},
    'node_modules/c': {},
    'node_modules/d': { dependencies: { '@scope/a': '1' } },
  };
  expect(Object.keys(selectLockedPackages(packages, ['@scope/a']))).toEqual([
    'node_modules/@scope/a',
    'node_modules/@scope/a/node_modules/b',
    'node_modules/@scope/a/node_modules/c',
    'node_modules/d',
  ]);
});

test('selects required peers and locked optional dependencies, but no optional peer', () => {
  const packages = {
    'node_modules/a': {
      optionalDependencies: { addon: '1', unlocked: '1' },
      peerDependencies: { peer: '1', typescript: '1' },
      peerDependenciesMeta: { typescript: { optional: true } },
    },
    'node_modules/addon': {},
    'node_modules/peer': {},
    'node_modules/typescript': {},
  };
  expect(Object.keys(selectLockedPackages(packages, ['a']))).toEqual([
    'node_modules/a',
    'node_modules/addon',
    'node_modules/peer',
  ]);
});

test('keeps the version and integrity, and removes the registry URL', () => {
  const expectedEntry = { version: '1.2.3', integrity: 'sha512-AA==' };
  const packages = {
    'node_modules/a': { ...expectedEntry, resolved: 'https://registry.example/a-1.2.3.tgz' },
  };
  expect(selectLockedPackages(packages, ['a'])).toEqual({ 'node_modules/a': expectedEntry });
});

test('names a required package that the lockfile lacks', () => {
  const packages = { 'node_modules/a': { dependencies: { b: '1' } } };
  expect(() => selectLockedPackages(packages, ['a'])).toThrow('no entry for the package "b"');
});

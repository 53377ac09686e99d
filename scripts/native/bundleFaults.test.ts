import { bundleFaults } from './bundleFaults';
import { sourcesOf } from './phoneBundles';

const figure = Buffer.from('a figure');
const code = Buffer.from('c61fbc03c103191f', 'hex');
const expected = {
  files: new Map([['assets/figures/a.png', figure]]),
  licensed: new Set(['react']),
};

const faultsWith = change =>
  bundleFaults({ platform: 'ios', code, assets: [figure], sources: [], ...change }, expected);

test('a sound bundle has no faults', () => {
  expect(faultsWith({ sources: ['src/content/a.ts', 'node_modules/react/scripts/a.js'] })).toEqual(
    [],
  );
});

test.each([
  ['lacks assets/figures/a.png', { assets: [Buffer.from('another')] }],
  ['carries dev/index.tsx', { sources: ['dev/index.tsx'] }],
  ['carries @a/b without its licence', { sources: ['node_modules/react/node_modules/@a/b/c.js'] }],
  ['is not Hermes bytecode', { code: Buffer.from('var __DEV__') }],
])('reports one that %s', (fault, change) => {
  expect(faultsWith(change)).toEqual([expect.stringContaining(fault)]);
});

test('code and assets together may fill 15 MB and no more', () => {
  const filledTo = bytes => ({
    assets: [figure, Buffer.alloc(bytes - figure.length - code.length)],
  });
  expect(faultsWith(filledTo(15e6))).toEqual([]);
  expect(faultsWith(filledTo(15e6 + 1))).toEqual(['is over 15 MB with its assets']);
});

test('finds a JSON fixture, which the source map leaves out', () => {
  const sources = sourcesOf({
    sources: ['/src/a.ts', '/src/b.ts'],
    sourcesContent: ["import cases from '../test/cases.json';", "require('../content/b.json');"],
  });
  expect(faultsWith({ sources })).toEqual(['carries test/cases.json', 'carries content/b.json']);
});

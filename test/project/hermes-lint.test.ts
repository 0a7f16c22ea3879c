import { ESLint } from 'eslint';
import tseslint from 'typescript-eslint';
import { expect, test } from 'vitest';

// These rules need no types, and loading the types takes most of a minute.
const eslint = new ESLint({
  overrideConfig: tseslint.configs.disableTypeChecked,
  ruleFilter: ({ ruleId }) => ruleId.startsWith('no-restricted-'),
});

const NOT_ON_HERMES = [
  'document.title',
  'window.localStorage',
  'crypto.getRandomValues(bytes)',
  'new OffscreenCanvas(1, 1)',
  'WebAssembly.compile(bytes)',
  'Buffer.from(bytes)',
  'globalThis.indexedDB',
  'URL.createObjectURL(blob)',
  'new Intl.PluralRules()',
  'new Intl.RelativeTimeFormat()',
  'new Intl.Segmenter()',
  'pages.toSorted()',
];
const ON_HERMES = ['new Intl.Collator()', 'new TextEncoder()', 'fetch(address)'];

async function refusedIn(filePath: string): Promise<string[]> {
  const lines = [...NOT_ON_HERMES, ...ON_HERMES];
  const [{ messages }] = await eslint.lintText(lines.join(';\n'), { filePath });
  return messages.filter(({ severity }) => severity === 2).map(({ line }) => lines[line - 1]);
}

test.each([
  'apps/mobile/components/ui/Sample.tsx',
  'apps/mobile/lib/platform/sample/index.native.ts',
  'packages/contract/src/sample.ts',
  'packages/engine/src/client/sample.ts',
])('what Hermes lacks is a lint error in %s', async (path) => {
  expect(await refusedIn(path)).toEqual(NOT_ON_HERMES);
});

test.each(['apps/mobile/lib/platform/sample/index.web.ts', 'packages/engine/src/page/sample.ts'])(
  'a browser’s features are allowed in %s',
  async (path) => {
    expect(await refusedIn(path)).toEqual([]);
  },
);

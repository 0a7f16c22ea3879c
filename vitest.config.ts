import { configDefaults, defineConfig } from 'vitest/config';

const project = (name: string, include: string[], testTimeout: number) => ({
  test: { name, include, testTimeout, hookTimeout: testTimeout, exclude: configDefaults.exclude },
});

export default defineConfig({
  test: {
    projects: [
      project(
        'unit',
        ['{apps/mobile,packages,dev,bench}/**/*.test.ts', 'test/{engine,project}/**/*.test.ts'],
        120_000,
      ),
      project('server', ['{apps,test}/server/**/*.test.ts'], 120_000),
      project('system', ['test/system/**/*.test.ts'], 600_000),
      project('release', ['test/release/**/*.test.ts'], 600_000),
    ],
  },
});

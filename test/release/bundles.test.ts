import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { SWITCHES_PATH } from '../../dev/backend/controls';
import { TEST_NUMBERS } from '../../dev/backend/test-numbers';
import { LOGIN } from '../../dev/fax-lab/spool';
import { SHOPS } from '../../dev/scenes/wording';

const SCRIPTS = 'apps/mobile/dist/_expo/static/js';

/** Something of each stand-in that no minifier can rename. */
const TRACES_OF_DEV = [
  'dev.storeAccount',
  'dev.switches',
  'dev.guarded.',
  'dev.backendUrl',
  'End Premium now',
  SWITCHES_PATH,
  LOGIN.password,
  ...SHOPS,
  ...Object.values(TEST_NUMBERS),
];

/** Hermes ships no compiler for Linux on Arm. */
const compilerFolder = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
  linux: process.arch === 'x64' && 'linux64-bin',
}[process.platform];

function filesIn(folder: string, name = /\.js$/): string[] {
  if (!existsSync(folder)) throw new Error(`${folder} is missing: run npm run build first.`);
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => name.test(file))
    .map((file) => join(folder, file));
}

function foundIn(files: string[], phrases: string[]): string[] {
  const code = files.map((file) => readFileSync(file, 'utf8')).join('\n');
  return phrases.filter((phrase) => code.includes(phrase));
}

test('each trace that is looked for is in dev/', () => {
  expect(foundIn(filesIn('dev', /\.tsx?$/), TRACES_OF_DEV)).toEqual(TRACES_OF_DEV);
});

test.each([
  [`${SCRIPTS}/ios`, 'ExpoIap'],
  [`${SCRIPTS}/android`, 'ExpoIap'],
  [`${SCRIPTS}/web`, 'Purchases are made in'],
  ['apps/server/dist', 'HYLAFAX_URL'],
])('%s holds the real services and nothing from dev/', (folder, real) => {
  expect(foundIn(filesIn(folder), [real, ...TRACES_OF_DEV])).toEqual([real]);
});

test.runIf(compilerFolder).each(['ios', 'android'])('Hermes compiles the %s bundle', (platform) => {
  const compiler = `node_modules/hermes-compiler/hermesc/${compilerFolder}/hermesc`;
  // Not /dev/null: the compiler renames a new file over its output, and root could replace the device.
  const scratch = mkdtempSync(join(tmpdir(), 'flatleaf-hermes-'));
  onTestFinished(() => rmSync(scratch, { recursive: true }));
  const options = ['-emit-binary', '-O0', '-w', '-out', join(scratch, 'app.hbc')];
  const bundles = filesIn(`${SCRIPTS}/${platform}`);
  expect(bundles).toHaveLength(1);
  const { status, stderr } = spawnSync(compiler, [...options, ...bundles], { encoding: 'utf8' });
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
});

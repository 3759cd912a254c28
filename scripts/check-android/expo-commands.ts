import { execFileSync } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod';

// dev/ and server/ are absent, as a release must not need them.
const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'assets',
  'modules',
  'plugins',
  'src',
];

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const autolinkingSchema = z.object({
  modules: z.array(
    z.object({
      projects: z
        .array(z.object({ modules: z.array(z.object({ classifier: z.string() })) }))
        .default([]),
    }),
  ),
});

const environment = {
  ...process.env,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  PARAPET_BUILD_PROFILE: 'release',
  PARAPET_API_URL: 'https://api.parapet.invalid',
  PARAPET_THREATDB_PUBLIC_KEYS: generatePublicKey(),
};

/** Exports the release bundle to `outputDirectory`, and returns the paths of the source files in it. */
export function exportBundle(projectDirectory: string, outputDirectory: string): string[] {
  // The Hermes compiler has no Linux binary for Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  runExpoBinary(projectDirectory, 'cli', [
    'export',
    '--platform=android',
    '--source-maps',
    `--output-dir=${outputDirectory}`,
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ]);
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.map'))
    .map((filePath) => readFileSync(path.join(outputDirectory, filePath), 'utf8'))
    .flatMap((text) => sourceMapSchema.parse(JSON.parse(text)).sources);
}

/** Prebuild rewrites package.json and android/, so it runs on a copy of the project in `copyDirectory`. */
export function runPrebuild(projectDirectory: string, copyDirectory: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(projectDirectory, name), path.join(copyDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(projectDirectory, 'node_modules'),
    path.join(copyDirectory, 'node_modules'),
  );
  runExpoBinary(copyDirectory, 'cli', ['prebuild', '--platform=android', '--no-install']);
}

export function listAutolinkedClasses(projectDirectory: string): string[] {
  const output = runExpoBinary(projectDirectory, 'autolinking', [
    'resolve',
    '--platform=android',
    '--json',
  ]);
  return autolinkingSchema
    .parse(JSON.parse(output))
    .modules.flatMap(({ projects }) => projects)
    .flatMap(({ modules }) => modules)
    .map(({ classifier }) => classifier);
}

function runExpoBinary(directory: string, binaryName: string, commandArguments: string[]): string {
  return execFileSync(
    process.execPath,
    [`node_modules/expo/bin/${binaryName}`, ...commandArguments],
    {
      cwd: directory,
      env: environment,
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
}

function generatePublicKey(): string {
  const { publicKey } = generateKeyPairSync('ed25519');
  // The raw key is the last 32 bytes of its SPKI encoding.
  return publicKey.export({ type: 'spki', format: 'der' }).subarray(-32).toString('hex');
}

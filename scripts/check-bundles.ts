// Exports the iOS and Android bundles of both phone entries, and fails if a release bundle has a
// module from dev/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];

// The Hermes compiler has no build for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

function exportBundles(projectDirectory: string, outputDirectory: string): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const options = [
    ...platformArguments,
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  execFileSync(
    process.execPath,
    [
      '--env-file=dev/expo.env',
      'node_modules/expo/bin/cli',
      'export',
      projectDirectory,
      ...options,
    ],
    { stdio: 'inherit' }
  );
}

function listDevModules(outputDirectory: string, platform: string): string[] {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name): string[] => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources
    )
    .filter((source) => /^\/?dev\//.test(source));
}

function checkEntry(projectDirectory: string, expectsDevModules: boolean): void {
  const outputDirectory = path.resolve(projectDirectory, 'dist');
  exportBundles(projectDirectory, outputDirectory);
  for (const platform of PLATFORMS) {
    const devModules = listDevModules(outputDirectory, platform);
    const summary = `entry=${projectDirectory} platform=${platform} devModules=[${devModules.join(', ')}]`;
    if (devModules.length > 0 !== expectsDevModules)
      throw new Error(`unexpected bundle: ${summary}`);
    console.log(summary);
  }
}

checkEntry('.', false);
// This entry must have modules from dev/, which also proves that the check detects them.
checkEntry('dev/phone', true);

// Exports the bundles of both phone entries, and fails if a release bundle has a module from dev/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

type Entry = { projectDirectory: string; platforms: string[]; expectsDevModules: boolean };

const ENTRIES: Entry[] = [
  { projectDirectory: '.', platforms: ['ios', 'android'], expectsDevModules: false },
  // It adds no platform-specific code. Its modules from dev/ prove that the check detects them.
  { projectDirectory: 'dev/phone', platforms: ['android'], expectsDevModules: true },
];

// The Hermes compiler has no build for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

function exportBundles({ projectDirectory, platforms }: Entry, outputDirectory: string): void {
  const options = [
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  // The CLI accepts the project directory only as the last argument.
  execFileSync(
    process.execPath,
    [
      '--env-file=dev/expo.env',
      'node_modules/expo/bin/cli',
      'export',
      ...options,
      projectDirectory,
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

function checkEntry(entry: Entry): void {
  const outputDirectory = path.resolve(entry.projectDirectory, 'dist');
  exportBundles(entry, outputDirectory);
  for (const platform of entry.platforms) {
    const devModules = listDevModules(outputDirectory, platform);
    const hasDevModules = devModules.length > 0;
    const summary = `entry=${entry.projectDirectory} platform=${platform} devModules=[${devModules.join(', ')}]`;
    if (hasDevModules !== entry.expectsDevModules) throw new Error(`unexpected bundle: ${summary}`);
    console.log(summary);
  }
}

ENTRIES.forEach(checkEntry);

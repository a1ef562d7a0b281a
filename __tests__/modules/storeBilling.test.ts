// Autolinking accepts a class name that does not exist, so these tests compare the names in the
// configuration, Swift, Kotlin and TypeScript. They do not compile the native code.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const KOTLIN_DIRECTORY = 'android/src/main/java/app/fieldquill/storebilling';

const readSource = (path) => readFileSync(`modules/store-billing/${path}`, 'utf8');
const swiftSource =
  readSource('ios/StoreBillingModule.swift') + readSource('ios/AppStoreClient.swift');
const kotlinSource =
  readSource(`${KOTLIN_DIRECTORY}/StoreBillingModule.kt`) +
  readSource(`${KOTLIN_DIRECTORY}/PlayStoreClient.kt`);

/** Returns the distinct values of the first capture group, sorted. */
function listMatches(source, pattern) {
  return [...new Set(Array.from(source.matchAll(pattern), ([, name]) => name))].sort();
}

function readTypeDeclarations(namePrefix) {
  return readSource('types.ts')
    .split(/export (?:type|interface) /)
    .filter((declaration) => declaration.startsWith(namePrefix))
    .join('\n');
}

function resolveLinkedModule(platform) {
  const output = execFileSync(process.execPath, [
    'node_modules/expo/bin/autolinking',
    'resolve',
    '--platform',
    platform,
    '--json',
  ]);
  return JSON.parse(output).modules.find(({ packageName }) => packageName === 'store-billing');
}

it('links the Swift module class', () => {
  const [className] = listMatches(swiftSource, /public class (\w+): Module/g);
  expect(resolveLinkedModule('apple')).toMatchObject({
    pods: [{ podName: 'StoreBilling' }],
    modules: [{ class: className }],
  });
});

it('links the Kotlin module class', () => {
  const [packageName] = listMatches(kotlinSource, /^package (.+)$/gm);
  const [className] = listMatches(kotlinSource, /class (\w+) : Module\(\)/g);
  expect(resolveLinkedModule('android')).toMatchObject({
    projects: [{ modules: [{ classifier: `${packageName}.${className}` }] }],
  });
});

describe.each([
  {
    language: 'Swift',
    source: swiftSource,
    types: readTypeDeclarations('AppStore'),
    keyPattern: /"(\w+)"(?::|\] =)/g,
    resultPattern: /return "(\w+)"/g,
  },
  {
    language: 'Kotlin',
    source: kotlinSource,
    types: readTypeDeclarations('Play'),
    keyPattern: /"(\w+)" to /g,
    resultPattern: /-> "(\w+)"/g,
  },
])('$language', ({ source, types, keyPattern, resultPattern }) => {
  it('registers the module name that the adapter requires', () => {
    const [name] = listMatches(source, /\bName\("(\w+)"\)/g);
    expect(readFileSync('lib/adapters/sharingPorts.ts', 'utf8')).toContain(
      `requireNativeModule<Module>('${name}')`
    );
  });

  it('defines the functions that TypeScript declares', () => {
    expect(listMatches(source, /AsyncFunction\("(\w+)"\)/g)).toEqual(
      listMatches(types, /^ {2}(\w+)\(/gm)
    );
  });

  it('returns the properties that TypeScript declares', () => {
    const typesWithoutParameters = types.replace(/\([^)]*\)/g, '()');
    expect(listMatches(source, keyPattern)).toEqual(
      listMatches(typesWithoutParameters, /(\w+)\??:/g)
    );
  });

  it('returns the purchase results that TypeScript declares', () => {
    expect(listMatches(source, resultPattern)).toEqual(listMatches(types, /'(\w+)'/g));
  });
});

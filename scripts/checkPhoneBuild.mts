// Runs every step of a release build that needs neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { mkdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';

const OUTPUT_DIRECTORY = 'build/phone';
const SERVER_URL = 'https://wattkeep.invalid';
const MAX_ANDROID_BYTECODE_BYTES = 6_000_000;
const FORBIDDEN_SOURCE = /^(dev|test|node_modules[\\/]react-native-web)[\\/]/;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

type PhonePlatform = 'android' | 'ios';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<PhonePlatform, unknown> }>;
}

const run = execa({ preferLocal: true });

async function createBundle(
  platform: PhonePlatform,
  serverUrl: string,
): Promise<string> {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  // Gradle and Xcode leave minification to Hermes.
  await run({
    env: { WATTKEEP_SERVER_URL: serverUrl, WATTKEEP_STATION_URL: undefined },
  })`react-native bundle --platform ${platform} --dev false --minify false
    --entry-file index.js --bundle-output ${bundlePath}
    --sourcemap-output ${bundlePath}.map`;
  return bundlePath;
}

async function checkBundleContent(bundlePath: string): Promise<void> {
  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(`${bundlePath}.map`, 'utf8'),
  );
  const sourcePaths = sources.map(source => path.relative('.', source));
  assert(sourcePaths.includes('index.js'), `${bundlePath} lacks index.js`);
  assert.deepEqual(
    sourcePaths.filter(source => FORBIDDEN_SOURCE.test(source)),
    [],
    `${bundlePath} contains development code`,
  );
  assert(
    (await readFile(bundlePath, 'utf8')).includes(SERVER_URL),
    `${bundlePath} does not contain WATTKEEP_SERVER_URL`,
  );
}

/** Returns the size of the bytecode in bytes. */
async function compileBytecode(bundlePath: string): Promise<number> {
  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  const bytecodePath = `${bundlePath}.hbc`;
  await run`${hermesc} -w -emit-binary -O -output-source-map -out ${bytecodePath} ${bundlePath}`;
  return (await stat(bytecodePath)).size;
}

async function checkPlatform(platform: PhonePlatform): Promise<number> {
  const bundlePath = await createBundle(platform, SERVER_URL);
  await checkBundleContent(bundlePath);
  const byteCount = await compileBytecode(bundlePath);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode`);
  return byteCount;
}

async function checkAutolinking(): Promise<void> {
  const { stdout } = await run`react-native config`;
  const { dependencies }: AutolinkingConfig = JSON.parse(stdout);
  const listUnlinked = (platform: PhonePlatform): string[] =>
    Object.keys(dependencies).filter(
      name => !dependencies[name]?.platforms[platform],
    );
  assert.deepEqual(listUnlinked('android'), []);
  assert.deepEqual(listUnlinked('ios'), ['react-native-wifi-reborn']);
  console.log(`autolinking: ${Object.keys(dependencies).length} libraries`);
}

async function checkPhoneBuild(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  await assert.rejects(
    createBundle('android', 'http://wattkeep.invalid'),
    /needs WATTKEEP_SERVER_URL/,
  );
  await checkAutolinking();
  await run`react-native codegen --platform all --outputPath ${OUTPUT_DIRECTORY}/codegen`;
  await checkPlatform('ios');
  const androidByteCount = await checkPlatform('android');
  assert(
    androidByteCount < MAX_ANDROID_BYTECODE_BYTES,
    `Android bytecode is ${androidByteCount} bytes; the limit is ${MAX_ANDROID_BYTECODE_BYTES}`,
  );
}

await checkPhoneBuild();

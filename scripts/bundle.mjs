// Builds the release JavaScript of both platforms into build/, as the native
// builds do. Extra arguments go to `react-native bundle`.

import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const EXCLUDED_DIRECTORIES = ['dev', 'e2e', 'test', 'web'];
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(command, args) {
  execFileSync(command, args, {stdio: 'inherit'});
}

function buildBundle(platform, bundlePath) {
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
    ...process.argv.slice(2),
  ]);
}

function assertReleaseSources(sourceMapPath) {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const excludedSources = sources
    .map(source => path.relative('.', source))
    .filter(source => EXCLUDED_DIRECTORIES.includes(source.split(path.sep)[0]));
  if (excludedSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists sources that a release excludes: ${excludedSources.join(', ')}`,
    );
  }
}

function compileBytecode(bundlePath, bytecodePath) {
  const hermesc = path.join(
    'node_modules/hermes-compiler/hermesc',
    HERMESC_BY_HOST[process.platform],
  );
  runCommand(hermesc, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
}

for (const platform of PLATFORMS) {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  buildBundle(platform, bundlePath);
  assertReleaseSources(`${bundlePath}.map`);
  compileBytecode(bundlePath, bytecodePath);

  const megabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${bytecodePath}: ${megabytes.toFixed(1)} MB`);
}

// Checks the release bundles in build/: no development module, and Hermes bytecode within budget.
const { execFileSync } = require('node:child_process');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const MAX_BYTECODE_BYTES = 7_500_000;
const DEVELOPMENT_PATH = /^(dev|test|e2e)[\\/]|\.test\.tsx?$/;
const HERMESC_BY_OS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function listSourcePaths(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map(source => path.relative(process.cwd(), source));
}

function measureBytecode(bundlePath) {
  const hermescPath = require.resolve(
    `hermes-compiler/hermesc/${HERMESC_BY_OS[process.platform]}`,
  );
  const bytecodePath = `${bundlePath}.hbc`;
  // The flags of React Native's release build.
  execFileSync(hermescPath, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

for (const platform of ['android', 'ios']) {
  const bundlePath = `build/${platform}.jsbundle`;
  const sourcePaths = listSourcePaths(bundlePath);
  if (!sourcePaths.includes('App.tsx')) {
    throw new Error(`${bundlePath}.map does not list App.tsx`);
  }
  const developmentPaths = sourcePaths.filter(sourcePath =>
    DEVELOPMENT_PATH.test(sourcePath),
  );
  if (developmentPaths.length > 0) {
    throw new Error(`${bundlePath} contains ${developmentPaths.join(', ')}`);
  }
  // hermes-compiler ships no Linux binary for other architectures.
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.log(
      `${platform}: no development module; bytecode not measured on ${process.arch}`,
    );
    continue;
  }
  const byteCount = measureBytecode(bundlePath);
  console.log(
    `${platform}: no development module, ${(byteCount / 1e6).toFixed(2)} MB of bytecode`,
  );
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `bytecode must be <= ${MAX_BYTECODE_BYTES} bytes, got ${byteCount}`,
    );
  }
}

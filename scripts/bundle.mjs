// Builds both release bundles as Gradle and Xcode do, without either SDK.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { findForeignSources } from './findForeignSources.mjs';

const HERMES_COMPILERS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const { resolve } = createRequire(import.meta.url);
const projectDirectory = path.dirname(import.meta.dirname);

const runProgram = (file, ...parameters) =>
  execFileSync(file, parameters.flat(), {
    cwd: projectDirectory,
    stdio: 'inherit',
  });

/** Metro's own prelude and `require` calls have no absolute path. */
const listSourcePaths = sourceMapPath =>
  JSON.parse(fs.readFileSync(sourceMapPath))
    .sources.filter(source => path.isAbsolute(source))
    .map(source =>
      path.relative(projectDirectory, source).replaceAll(path.sep, '/'),
    );

function buildBundle(platform) {
  const outputDirectory = path.join(projectDirectory, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });

  runProgram(
    process.execPath,
    [path.join(resolve('react-native/package.json'), '../cli.js'), 'bundle'],
    ['--platform', platform, '--entry-file', 'index.js'],
    ['--dev', 'false', '--minify', 'false'],
    ['--bundle-output', bundlePath, '--assets-dest', outputDirectory],
    ['--sourcemap-output', `${bundlePath}.map`],
  );

  const sourcePaths = listSourcePaths(`${bundlePath}.map`);
  const foreignSources = findForeignSources(sourcePaths);
  if (!sourcePaths.includes('App.jsx') || foreignSources.length > 0) {
    throw new Error(
      `Expected App.jsx and only product code in the ${platform} bundle. Other sources: ${foreignSources.join(', ')}`,
    );
  }

  runProgram(
    resolve(`hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`),
    ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath],
  );
  const megabytes = fs.statSync(`${bundlePath}.hbc`).size / 1e6;
  return `${platform}: ${sourcePaths.length} modules, ${megabytes.toFixed(1)} MB of Hermes bytecode in build/${platform}`;
}

console.log(['android', 'ios'].map(buildBundle).join('\n'));

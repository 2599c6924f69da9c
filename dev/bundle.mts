/** Builds everything of a release that needs no platform SDK, and checks what it contains. */
import { execFileSync } from 'node:child_process';
import { globSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { dirname, join, relative, resolve } from 'node:path';
import { checkStartupImports } from './startupImports.mts';

const OUTPUT_DIRECTORY = 'dist/native';
const PLATFORMS = ['ios', 'android'] as const;
const HERMES_DIRECTORIES: Record<string, string> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

function runCommand(command: string, ...parameters: string[]): string {
  return execFileSync(command, parameters, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: 2 ** 26,
  });
}

/** Metro writes an index map, whose sections hold the sources. */
interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

function listSources({ sources = [], sections = [] }: SourceMap): string[] {
  return [...sources, ...sections.flatMap(section => listSources(section.map))];
}

function checkNoDevSources(sourceMapPath: string): void {
  const sources = listSources(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  const devSources = sources
    .map(source => relative('.', resolve(dirname(sourceMapPath), source)))
    .filter(source => /^(dev|e2e)\/|^(src|portal)\/.*\.test\./.test(source));
  if (devSources.length > 0) {
    throw new Error(`${sourceMapPath} holds development sources: ${devSources.join(', ')}`);
  }
}

function bundlePlatform(platform: (typeof PLATFORMS)[number]): void {
  const directory = join(OUTPUT_DIRECTORY, platform);
  const bundlePath = join(directory, 'main.jsbundle');
  mkdirSync(directory, { recursive: true });
  runCommand(
    'react-native',
    'bundle',
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    bundlePath,
    '--sourcemap-output',
    `${bundlePath}.map`,
    '--assets-dest',
    directory,
  );
  checkNoDevSources(`${bundlePath}.map`);
  const hermesCompiler = join(
    'node_modules/hermes-compiler/hermesc',
    HERMES_DIRECTORIES[process.platform],
    'hermesc',
  );
  runCommand(
    hermesCompiler,
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    join(directory, 'main.hbc'),
    bundlePath,
  );
  runCommand(
    'node',
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path',
    '.',
    '--targetPlatform',
    platform,
    '--outputPath',
    join(directory, 'codegen'),
  );
  console.log(`${platform}: bundled, compiled to bytecode and generated native bindings`);
}

function checkAutolinking(): void {
  type Libraries = Record<string, { platforms: Record<string, unknown> }>;
  const libraries: Libraries = JSON.parse(runCommand('react-native', 'config')).dependencies;
  const unlinked = Object.keys(libraries).filter(name =>
    PLATFORMS.some(platform => !libraries[name].platforms[platform]),
  );
  if (unlinked.length > 0) {
    throw new Error(`Libraries not linked on both platforms: ${unlinked.join(', ')}`);
  }
  console.log(`autolinking: library_count=${Object.keys(libraries).length}`);
}

function buildPortal(): void {
  const directory = join(OUTPUT_DIRECTORY, '../portal-check');
  runCommand(
    'vite',
    'build',
    '--config',
    'portal/vite.config.mts',
    '--sourcemap',
    '--emptyOutDir',
    '--outDir',
    resolve(directory),
  );
  globSync(`${directory}/**/*.map`).forEach(checkNoDevSources);
  runCommand('npm', 'run', 'build:portal');
  console.log('portal: built');
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
['index.js', 'portal/main.tsx'].forEach(checkStartupImports);
checkAutolinking();
PLATFORMS.forEach(bundlePlatform);
buildPortal();

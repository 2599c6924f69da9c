import { buildSync, type Metafile } from 'esbuild';

/** PDF and camera libraries, which only `import()` may reach. */
const LAZY_PACKAGE =
  /^(pdf-lib|@pdf-lib\/fontkit|pdfjs-dist|react-native-(pdf|vision-camera|nitro-image))(\/|$)/;

/** The project's sources that `entryPath` reaches in any way, with the imports of each. */
function readImportGraph(entryPath: string): Metafile['inputs'] {
  return buildSync({
    entryPoints: [entryPath],
    bundle: true,
    packages: 'external',
    loader: { '.js': 'jsx', '.css': 'empty' },
    format: 'esm',
    outdir: 'dist',
    write: false,
    metafile: true,
    logLevel: 'error',
  }).metafile.inputs;
}

/** Throws when a chain of static imports leads from `entryPath` to a PDF or camera library. */
export function checkStartupImports(entryPath: string): void {
  const graph = readImportGraph(entryPath);
  const chainsByPath = new Map([[entryPath, entryPath]]);
  // The iterator of a Map also visits the entries that the loop adds.
  for (const [path, chain] of chainsByPath) {
    if (LAZY_PACKAGE.test(path)) {
      throw new Error(`Start-up loads a library that needs import(): ${chain}`);
    }
    for (const dependency of graph[path]?.imports ?? []) {
      if (dependency.kind !== 'dynamic-import' && !chainsByPath.has(dependency.path)) {
        chainsByPath.set(dependency.path, `${chain} -> ${dependency.path}`);
      }
    }
  }
  console.log(`${entryPath}: no PDF or camera library in module_count=${chainsByPath.size}`);
}

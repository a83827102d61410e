// Makes each platform's release bundle and bytecode, as Gradle and Xcode do.
import {execFile} from 'node:child_process';
import {mkdir, readdir, readFile, rm, stat} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import {bundleFaults, type Bundle} from './bundleChecks';

const ROOT = path.join(__dirname, '..');
const MOST_BYTECODE_BYTES = {android: 4_870_000, ios: Infinity};
const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const inPackages = (file: string) => path.join(ROOT, 'node_modules', file);

const run = (program: string, ...args: string[][]) =>
  promisify(execFile)(program, args.flat(), {cwd: ROOT});

const readJson = async <T>(file: string): Promise<T> =>
  JSON.parse(await readFile(file, 'utf8'));

/** Paper makes Metro copy the icon font, which the native projects already link. */
async function removeFonts(folder: string) {
  for (const file of await readdir(folder, {recursive: true})) {
    if (file.endsWith('.ttf')) {
      await rm(path.join(folder, file));
    }
  }
}

async function buildBundle(platform: string): Promise<Bundle> {
  const folder = path.join(ROOT, 'build', platform);
  const script = path.join(folder, 'index.bundle');
  const bytecode = path.join(folder, 'index.hbc');
  await rm(folder, {recursive: true, force: true});
  await mkdir(folder, {recursive: true});
  await run(
    process.execPath,
    [inPackages('react-native/cli.js'), 'bundle', '--reset-cache'],
    ['--platform', platform, '--entry-file', 'index.js'],
    ['--dev', 'false', '--minify', 'false'],
    ['--bundle-output', script, '--sourcemap-output', `${script}.map`],
    ['--assets-dest', folder],
  );
  await run(
    inPackages(`hermes-compiler/hermesc/${HERMESC[process.platform]}`),
    ['-w', '-emit-binary', '-O', '-output-source-map'],
    ['-out', bytecode, script],
  );
  await removeFonts(folder);
  const {sources} = await readJson<{sources: string[]}>(`${script}.map`);
  return {
    modules: sources.map(file =>
      path.relative(ROOT, file).replaceAll(path.sep, '/'),
    ),
    code: await readFile(script, 'utf8'),
    bytecodeBytes: (await stat(bytecode)).size,
  };
}

async function main() {
  const quran = await readJson<{verses: {text: string}[]}[]>(
    inPackages('quran-json/dist/quran.json'),
  );
  const verses = quran.flatMap(surah => surah.verses.map(({text}) => text));
  for (const [platform, mostBytes] of Object.entries(MOST_BYTECODE_BYTES)) {
    const bundle = await buildBundle(platform);
    const megabytes = (bundle.bytecodeBytes / 1e6).toFixed(2);
    console.log(`build/${platform}: ${megabytes} MB of bytecode`);
    for (const fault of bundleFaults(bundle, verses, mostBytes)) {
      console.error(`The ${platform} bundle ${fault}`);
      process.exitCode = 1;
    }
  }
}

main();

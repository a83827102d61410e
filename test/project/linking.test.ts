import {mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {inProject, read, runNode} from './projectFiles';

const SCRIPTS = 'node_modules/react-native/scripts';

const nativeLibraries = Object.keys(
  JSON.parse(read('package.json')).dependencies,
)
  .filter(name => name !== 'react-native')
  .filter(name =>
    readdirSync(inProject('node_modules', name)).some(file =>
      file.endsWith('.podspec'),
    ),
  )
  .sort();
const librariesFor = {
  ios: nativeLibraries,
  android: nativeLibraries.filter(name => name !== 'react-native-maps'),
};

const withSpecs = libraries =>
  libraries
    .map(name => JSON.parse(read(`node_modules/${name}/package.json`)))
    .filter(
      ({codegenConfig: config}) => config && !config.includesGeneratedCode,
    );

const output = mkdtempSync(path.join(tmpdir(), 'serambi-codegen-'));
afterAll(() => rmSync(output, {recursive: true}));

test("autolinking finds every native library, but not Google's map", async () => {
  const {stdout} = await runNode('node_modules/react-native/cli.js', 'config');
  const {dependencies, project} = JSON.parse(stdout);
  const linked = platform =>
    Object.keys(dependencies)
      .filter(name => dependencies[name].platforms[platform])
      .sort();
  expect({ios: linked('ios'), android: linked('android')}).toEqual(
    librariesFor,
  );
  expect(linked('ios')).toContain('react-native-maps');
  expect(project.android.packageName).toBe('my.serambi');
});

test('codegen passes for iOS', async () => {
  await runNode(
    `${SCRIPTS}/generate-codegen-artifacts.js`,
    ['--path', '.', '--targetPlatform', 'ios'],
    ['--outputPath', output],
  );
  const names = withSpecs(librariesFor.ios).map(it => it.codegenConfig.name);
  expect(
    readdirSync(path.join(output, 'build/generated/ios/ReactCodegen')),
  ).toEqual(expect.arrayContaining(names));
});

// Gradle runs these two steps in each library.
test.concurrent.each(withSpecs(librariesFor.android))(
  'codegen passes for $name on Android',
  async ({name, codegenConfig}) => {
    const schema = path.join(output, `${codegenConfig.name}.json`);
    const generated = path.join(output, codegenConfig.name);
    await runNode(
      'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
      ['--platform', 'android', schema],
      inProject('node_modules', name, codegenConfig.jsSrcsDir),
    );
    await runNode(
      `${SCRIPTS}/generate-specs-cli.js`,
      ['--platform', 'android', '--schemaPath', schema],
      ['--outputDir', generated, '--libraryName', codegenConfig.name],
    );
    expect(readdirSync(path.join(generated, 'jni'))).toContain(
      `${codegenConfig.name}.h`,
    );
  },
);

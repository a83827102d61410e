import quran from 'quran-json/dist/chapters/1.json';
import {bundleFaults} from '../../scripts/bundleChecks';
import {storeAddressFault} from '../../scripts/storeAddress';
import {issuer} from '../../src/model/issuer';
import {runNode} from './projectFiles';

describe('a store build', () => {
  test.each([
    'https://content.serambi.example',
    'https://API.Example.com/serambi',
    'https://localhost:8787',
    'https://192.168.1.4',
    'http://solat.agensi.gov.my',
    'solat.agensi.gov.my',
  ])('refuses %s', address => {
    expect(storeAddressFault(address)).toContain(address);
  });

  test.each(['https://solat.agensi.gov.my', 'https://test.agensi.gov.my/v1'])(
    'accepts %s',
    address => {
      expect(storeAddressFault(address)).toBeUndefined();
    },
  );

  test("fails for as long as the issuer's address is refused", async () => {
    const {code = 0, stderr} = await runNode(
      ['--import', 'tsx'],
      'scripts/checkStoreBuild.ts',
    ).catch(failure => failure);
    const fault = storeAddressFault(issuer.contentUrl);
    expect(code).toBe(fault ? 1 : 0);
    expect(stderr).toContain(fault ?? '');
  });
});

describe('a release bundle', () => {
  const verses = quran.verses.map(({text}) => text);
  const verse = verses[6];
  const faultsOf = bundle =>
    bundleFaults(
      {modules: [], code: '', bytecodeBytes: 9, ...bundle},
      verses,
      9,
    );

  test("may hold a library's dev folder, and Arabic letters", () => {
    const modules = ['src/model/geo.ts', 'node_modules/a/dev/b.js'];
    expect(faultsOf({modules, code: '/[أإآ]/'})).toEqual([]);
  });

  test('may hold nothing from dev/ or test/', () => {
    expect(faultsOf({modules: ['dev/phone.js', 'test/a.ts']})).toEqual([
      'holds dev/phone.js',
      'holds test/a.ts',
    ]);
  });

  test.each([
    ['as written', verse],
    ['without its marks', verse.replace(/\p{M}/gu, '')],
    [
      'escaped',
      verse.replace(/\S/g, it => `\\u0${it.charCodeAt(0).toString(16)}`),
    ],
  ])('may hold no verse %s', (_form, code) => {
    expect(faultsOf({code})).toEqual([`holds Quran text: ${verse}`]);
  });

  test('may not outgrow its limit', () => {
    expect(faultsOf({bytecodeBytes: 10})).toEqual([
      'is 10 bytes of bytecode, over 9',
    ]);
  });
});

import path from 'node:path';
import {readServiceConfig, readStorageConfig} from '../../../server/src/config';

const DATABASE_URL = 'postgres://localhost/serambi';

test("PostgreSQL's address is enough, and a blank setting is not set", () => {
  expect(readServiceConfig({DATABASE_URL, PORT: ''})).toEqual({
    databaseUrl: DATABASE_URL,
    mediaDir: path.resolve('media'),
    host: '127.0.0.1',
    port: 3000,
    publicUrl: 'http://127.0.0.1:3000',
  });
});

test('the public address loses its last slash', () => {
  const PUBLIC_URL = 'https://Content.example.my/api/';
  expect(readServiceConfig({DATABASE_URL, PUBLIC_URL}).publicUrl).toBe(
    'https://content.example.my/api',
  );
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://editor:rahsia@localhost/serambi'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'serambi.example'],
  ['PUBLIC_URL', 'http://serambi.example'],
  ['PUBLIC_URL', 'https://serambi.example/?a=1'],
])('%s=%s is refused by name, without its value', (name, value) => {
  const read = () => readServiceConfig({DATABASE_URL, [name]: value});
  expect(read).toThrow(`${name} must be`);
  expect(read).not.toThrow(String(value));
});

test("the editor's command does not mind the service's settings", () => {
  expect(readStorageConfig({DATABASE_URL, PORT: 'eighty'}).databaseUrl).toBe(
    DATABASE_URL,
  );
});

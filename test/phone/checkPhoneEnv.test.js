import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

let envPath;

beforeEach(() => {
  envPath = path.join(
    mkdtempSync(path.join(tmpdir(), 'kaambahi-')),
    '.env.phone',
  );
});

afterEach(() => rmSync(path.dirname(envPath), {recursive: true}));

const runCheck = configuration =>
  spawnSync(
    process.execPath,
    ['scripts/checkPhoneEnv.js', envPath, configuration],
    {encoding: 'utf8'},
  );

test.each([
  ['Debug', 'http://localhost:4000', 0],
  ['Debug', 'books.example.test', 1],
  ['Release', 'https://books.example.test', 0],
  ['Release', 'http://192.168.1.20:4000', 1],
])(
  'a %s build with API_URL=%s exits with %d',
  (configuration, apiUrl, exitCode) => {
    writeFileSync(envPath, `API_URL=${apiUrl}\n`);
    expect(runCheck(configuration).status).toBe(exitCode);
  },
);

test('names the example file when .env.phone is missing', () => {
  expect(runCheck('Debug').stderr).toContain('Copy .env.phone.example');
});

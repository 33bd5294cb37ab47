// Jest, the server's tests again on PostgreSQL, then the browser tests.
// With arguments it runs Jest alone: `npm test -- models/gear`.
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {findChromium} from './support/chromium.mjs';
import {findPostgres, startPostgres} from './support/postgres.mjs';
import {npm, scratchFolder, succeeds, tool} from './support/run.mjs';
import {jestResults, playwrightResults} from './support/testResults.mjs';

const jest = (args, TEST_DATABASE_URL) =>
  succeeds(...tool('jest/bin/jest.js', ...args), {
    env: {...process.env, TEST_DATABASE_URL},
  });

// Some tests run the command line as its own process.
if (!succeeds(process.execPath, ['scripts/build-server.mjs'])) {
  process.exit(1);
}

if (process.argv.length > 2) {
  process.exit(
    jest(process.argv.slice(2), process.env.TEST_DATABASE_URL) ? 0 : 1,
  );
}

// Exiting, rather than being killed, lets PostgreSQL be stopped.
process.on('SIGINT', () => process.exit(130));
process.on('SIGTERM', () => process.exit(143));

const reports = scratchFolder('reports');
const results = [];

/** `run` writes its JSON report to the file it is given. */
async function stage(name, read, run) {
  console.log(`\n== ${name}`);
  const file = path.join(reports, `${results.length}.json`);
  const passed = run(file);
  const own = existsSync(file) ? read(JSON.parse(readFileSync(file))) : [];
  results.push(...own);
  if (!passed && !own.some(({outcome}) => outcome === 'failed')) {
    results.push({name, outcome: 'failed'});
  }
  await new Promise(setImmediate); // Lets a pending signal arrive.
}

const jestStage = (name, args, databaseUrl) =>
  stage(name, jestResults, file =>
    jest([...args, '--json', `--outputFile=${file}`], databaseUrl),
  );
const skip = name => results.push({name, outcome: 'skipped'});

await jestStage('Unit, server and component tests', []);

const programs = findPostgres();
const databaseUrl =
  process.env.TEST_DATABASE_URL ||
  (programs && (await startPostgres(programs)));
if (databaseUrl) {
  await jestStage('Server tests on PostgreSQL', ['server/'], databaseUrl);
} else {
  skip('Server tests on PostgreSQL: install it, or set TEST_DATABASE_URL');
}

if (findChromium()) {
  await stage('Browser tests', playwrightResults, file =>
    succeeds(...npm('run', 'test:e2e', '--', '--reporter=list,json'), {
      env: {...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: file},
    }),
  );
} else {
  skip('Browser tests: install Chromium, or set CHROMIUM_PATH');
}

const named = wanted =>
  results.filter(({outcome}) => outcome === wanted).map(({name}) => name);
const [passed, failed] = [named('passed'), named('failed')];
// A test for one database only has run if it ran on that one.
const skipped = [...new Set(named('skipped'))].filter(
  name => !passed.includes(name) && !failed.includes(name),
);
const skippingFails = process.env.CI === 'true' && skipped.length > 0;

console.log();
failed.forEach(name => console.log(`Failed: ${name}`));
skipped.forEach(name => console.log(`Skipped: ${name}`));
if (skippingFails) {
  console.log('Nothing may be skipped in CI.');
}
console.log(
  `Total: ${passed.length} passed, ${failed.length} failed, ${skipped.length} skipped`,
);
process.exitCode = failed.length > 0 || skippingFails ? 1 : 0;

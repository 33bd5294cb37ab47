// Each reader turns a runner's JSON report into [{name, outcome}], where the
// outcome is "passed", "failed" or "skipped".
import path from 'node:path';
import {ROOT} from './run.mjs';

export const jestResults = report =>
  report.testResults.flatMap(file =>
    file.assertionResults.map(({fullName, status}) => ({
      name: `${path.relative(ROOT, file.name)}: ${fullName}`,
      outcome: ['passed', 'failed'].includes(status) ? status : 'skipped',
    })),
  );

const PLAYWRIGHT_OUTCOMES = {
  expected: 'passed',
  flaky: 'passed',
  skipped: 'skipped',
};

export const playwrightResults = ({suites = [], specs = []}) => [
  ...specs.flatMap(spec =>
    spec.tests.map(({status}) => ({
      name: `${spec.file}: ${spec.title}`,
      outcome: PLAYWRIGHT_OUTCOMES[status] ?? 'failed',
    })),
  ),
  ...suites.flatMap(playwrightResults),
];

import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a program to its end, showing its output; true when it succeeded. */
export const succeeds = (program, args, options) =>
  spawnSync(program, args, {cwd: ROOT, stdio: 'inherit', ...options}).status ===
  0;

/** Runs a program to its end and returns its output; throws when it fails. */
export function outputOf(program, args, options) {
  const {status, stdout, stderr, error} = spawnSync(program, args, {
    cwd: ROOT,
    encoding: 'utf8',
    maxBuffer: Infinity,
    ...options,
  });
  if (status !== 0) {
    const cause = error?.message ?? `${stdout}${stderr}`;
    throw new Error(`${[program, ...args].join(' ')} failed:\n${cause}`);
  }
  return stdout;
}

/** The npm that is running this script, as a program and its arguments. */
export const npm = (...args) => [
  process.execPath,
  [process.env.npm_execpath, ...args],
];

/** A script of an installed package, as a program and its arguments. */
export const tool = (script, ...args) => [
  process.execPath,
  [path.join(ROOT, 'node_modules', script), ...args],
];

/** A folder that is removed when the process exits. */
export function scratchFolder(name) {
  const folder = mkdtempSync(path.join(tmpdir(), `dive-log-${name}-`));
  process.on('exit', () => rmSync(folder, {recursive: true, force: true}));
  return folder;
}

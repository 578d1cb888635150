import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

export const root = resolve(__dirname, '../..');

export function read(path) {
  return readFileSync(resolve(root, path), 'utf8');
}

export async function run(command, ...args) {
  const { stdout } = await promisify(execFile)(command, args, { cwd: root });
  return stdout;
}

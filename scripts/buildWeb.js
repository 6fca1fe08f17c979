import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT, run } from './run.js';

const INPUTS = ['app', 'contract/src', 'package-lock.json'];
const NOT_INPUTS = ['node_modules', 'dist', 'test', 'ios', 'android'];
const STAMP = path.join(ROOT, 'app/dist/.built');

/**
 * @param {string} entry
 * @returns {string[]}
 */
function filesIn(entry) {
  if (!statSync(entry).isDirectory()) return [entry];
  return readdirSync(entry)
    .filter((name) => !NOT_INPUTS.includes(name) && !name.startsWith('.'))
    .flatMap((name) => filesIn(path.join(entry, name)));
}

const hash = createHash('sha256');
for (const file of INPUTS.flatMap((input) => filesIn(path.join(ROOT, input)))) {
  hash.update(path.relative(ROOT, file)).update(readFileSync(file));
}
const fingerprint = hash.digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== fingerprint) {
  console.error('Building the web app. This takes about a minute, once.');
  run('npm exec --workspace app -- expo export --platform web --output-dir dist');
  writeFileSync(STAMP, fingerprint);
}

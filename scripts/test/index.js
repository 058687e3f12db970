// npm test [-- lint|node|app|browser ...]
import {existsSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {chosenFrom} from '../chosen.js';
import {ensureInstalled} from '../install.js';
import {stages} from './stages.js';

async function runStage(name, report) {
  console.log(`\n== ${name}`);
  const startedAt = Date.now();
  const problem = await stages[name].start(report).catch(error => error);
  const {passed, failed} = existsSync(report)
    ? stages[name].count(report)
    : {passed: 0, failed: 0};
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  return {
    passed,
    // A stage can fail with no failing test, as lint or a crash does.
    failed: problem ? Math.max(failed, 1) : failed,
    summary: `${name}: ${problem ? `FAILED (${problem.message})` : 'ok'}, ${seconds} s`,
  };
}

const chosen = chosenFrom(Object.keys(stages));
await ensureInstalled();
const reports = mkdtempSync(path.join(tmpdir(), 'pegboard-test-'));
const results = [];
for (const name of chosen) {
  results.push(await runStage(name, path.join(reports, name)));
}
rmSync(reports, {recursive: true});

const total = field => results.reduce((sum, result) => sum + result[field], 0);
console.log(`\n${results.map(result => result.summary).join('\n')}`);
console.log(`${total('passed')} passed, ${total('failed')} failed`);
process.exitCode = total('failed') > 0 ? 1 : 0;

import { parseArgs } from 'node:util';
import { runCommand } from '../command';
import { readCases, reasonOf, solveCase } from './cases';

function answerOrNull(entry: unknown, at: number): unknown {
  try {
    return solveCase(entry);
  } catch (error) {
    console.error(`Case ${at + 1}: ${reasonOf(error)}`);
    return null;
  }
}

runCommand(() => {
  const [file, ...extra] = parseArgs({ allowPositionals: true }).positionals;
  if (!file || extra.length) throw new Error('Usage: npm run -s solve -- FILE');
  console.log(JSON.stringify(readCases(file).map(answerOrNull)));
});

import { parseArgs } from 'node:util';
import { checkExams } from './checks/blueprint';
import { checkCourse } from './checks/course';
import { loadContent } from './load';

const { values } = parseArgs({ options: { only: { type: 'string' } } });
const only = values.only ? new RegExp(values.only) : undefined;

const content = loadContent();
checkExams(content);
checkCourse(content, only);
const count = content.faults.report(only);
console.log(`${count} faults`);
process.exitCode = count ? 1 : 0;

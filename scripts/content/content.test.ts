import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { checkExams } from './checks/blueprint';
import { Faults } from './faults';
import { loadContent } from './load';
import { readQuestion } from './load/exams';
import { asRecord, entriesOf } from './proof/entries';

const content = loadContent();
const folder = mkdtempSync(`${tmpdir()}/tsuden-`);
mkdirSync(`${folder}/1`);
afterAll(() => rmSync(folder, { recursive: true }));

/** Reads a question of exam 1 as someone has saved it. */
function saved(number, resave = text => text) {
  const file = `${folder}/1/q${number}.yaml`;
  writeFileSync(file, resave(readFileSync(`content/exams/1/q${number}.yaml`, 'utf8')));
  const faults = new Faults();
  const [question] = faults.fromEach([file], () => readQuestion(file, { ...content, plans: [] }));
  return question ?? faults.all.map(fault => fault.message).join('\n');
}

const fullWidth = text =>
  text.replace(/[!-~]/g, one => String.fromCharCode(one.charCodeAt(0) + 0xfee0));

test.each([
  ['CRLF', '11', text => text.replaceAll('\n', '\r\n')],
  ['a byte-order mark', '11', text => `\ufeff${text}`],
  ['blank lines', '11', text => `\n\n${text.replace('choices:', '\n\nchoices:')}\n\n`],
  [
    'TRUE in full-width capitals',
    '11',
    text => text.replace('correct: true', `correct: ${fullWidth('TRUE')}`),
  ],
  ['full-width digits in the givens', '05', text => text.replace(/\d+/g, fullWidth)],
  [
    'a position in hiragana',
    '05',
    text => text.replace(/[イロハニ]/, one => 'いろはに'['イロハニ'.indexOf(one)]),
  ],
])('a file saved with %s reads the same', (_, number, resave) => {
  expect(saved(number, resave)).toEqual(content.questions[Number(number) - 1]);
});

test.each([
  ['no key', '11', text => text.replace('correct: true', 'correct: false'), 'exactly one choice'],
  [
    'a mistyped field',
    '11',
    text => text.replace('remember:', 'remeber:'),
    'remeber: there is no such field',
  ],
  ['a lost indent', '11', text => text.replace('    reason:', ' reason:'), /line \d+/],
  ['another encoding', '11', text => Buffer.from(`\ufeff${text}`, 'utf16le'), 'utf-8'],
  ['words for a number', '05', text => text.replace(/\d+/, '二百'), 'Expected'],
  ['the kanji 二 for ニ', '05', text => text.replace(/[イロハニ]/, '二'), 'position'],
])('a file with %s is refused, and the cause named', (_, number, resave, cause) => {
  expect(saved(number, resave)).toMatch(cause);
});

test.each([
  ['every key on イ', question => ({ ...question, correct: 'イ' }), 'keyed ロ: 0, fewer than 8'],
  [
    'choices in reverse',
    question => ({ ...question, choices: [...question.choices].reverse() }),
    'must ascend',
  ],
  [
    'a question out of its slot',
    question => ({ ...question, number: 51 - question.number }),
    'real papers do not ask',
  ],
  [
    'a label in an explanation',
    question => ({ ...question, explanation: '正解はロである。' }),
    'named by its label',
  ],
  [
    'a character outside the font',
    question => ({ ...question, stem: 'R₁ は。' }),
    'the font has no ₁',
  ],
  ['no sources', question => ({ ...question, source: undefined }), 'cites no source'],
])('a bank with %s fails its checks', (_, spoil, message) => {
  const faults = new Faults();
  checkExams({ ...content, faults, questions: content.questions.map(spoil) });
  expect(faults.all.map(fault => fault.message)).toContainEqual(expect.stringContaining(message));
});

test('the proof holds every question, and a note and samples for every skill', () => {
  const records = entriesOf(content, { seed: 1, samples: 1 }).map(asRecord);
  const skillsOf = kind =>
    new Set(records.filter(record => record.kind === kind).map(record => record.skill));
  expect(records.filter(record => record.kind === 'question')).toHaveLength(150);
  for (const kind of ['note', 'drill'])
    expect(skillsOf(kind)).toEqual(new Set(content.skills.map(skill => skill.id)));
});

import { EXAM_NUMBERS, FIRST_PLAN_QUESTION, LABELS, PAPER_LENGTH } from '../../../src/modules/bank';
import type { BankQuestion } from '../../../src/modules/bank';
import { topicOfSlot } from '../../../src/modules/course';
import { isNegativeStem, plainText } from '../../../src/modules/text';
import type { Content } from '../load';
import { placeOf } from '../load/exams';
import type { Syllabus } from '../load/syllabus';
import { questionFaults } from './question';
import { broken } from './rules';

export interface Measure {
  name: string;
  value: number;
  least: number;
  most: number;
}

const WIRING_SKILLS = /^(minimum-conductors|cable-for-run|box-(connector|sleeve)-)/;

const hasPictureChoices = ({ choices }: BankQuestion) => choices.some(choice => choice.image);

const measure = (name: string, value: number, least: number, most = Infinity): Measure => ({
  name,
  value,
  least,
  most,
});

/** Of the questions with one longest worded choice, the percentage in which it is the key. */
function longestIsKey(questions: BankQuestion[]): number {
  const verdicts = questions.flatMap(({ choices, correct }) => {
    const lengths = choices.map(choice => plainText(choice.text).length);
    const longest = choices.filter((_, at) => lengths[at] === Math.max(...lengths));
    return longest.length === 1 ? [longest[0]?.label === correct] : [];
  });
  return Math.round((100 * verdicts.filter(Boolean).length) / (verdicts.length || 1));
}

function examMeasures(paper: BankQuestion[], syllabus: Syllabus): Measure[] {
  const count = (test: (question: BankQuestion) => unknown) => paper.filter(test).length;
  const isCalculation = ({ skill }: BankQuestion) =>
    syllabus.find(({ id }) => id === skill)?.kind === 'calc';
  return [
    measure('questions', paper.length, PAPER_LENGTH, PAPER_LENGTH),
    measure('calculations', count(isCalculation), 8, 11),
    measure(
      'negative stems',
      count(({ stem }) => isNegativeStem(stem)),
      7,
      17,
    ),
    measure(
      'with a visual of their own',
      count(one => one.stemImage || hasPictureChoices(one)),
      20,
      25,
    ),
    measure('with picture choices', count(hasPictureChoices), 11, 15),
    measure(
      'on 複線図',
      count(({ skill = '' }) => WIRING_SKILLS.test(skill)),
      4,
      5,
    ),
    ...LABELS.map(label =>
      measure(
        `keyed ${label}`,
        count(one => one.correct === label),
        8,
      ),
    ),
    measure('longest choice is the key, %', longestIsKey(paper), 0, 40),
  ];
}

function bankMeasures(questions: BankQuestion[], syllabus: Syllabus): Measure[] {
  const tested = new Set(questions.map(question => question.skill));
  const core = syllabus.filter(skill => skill.core);
  const lengths = questions
    .map(({ explanation }) => plainText(explanation).replace(/\s/g, '').length)
    .sort((a, b) => a - b);
  return [
    measure('skills tested', tested.size, 115),
    measure('core skills tested', core.filter(({ id }) => tested.has(id)).length, core.length),
    measure('median explanation length', lengths[Math.floor(lengths.length / 2)] ?? 0, 130),
    measure('explanations with a figure', questions.filter(one => one.explanationImage).length, 50),
  ];
}

/** How the exams compare with the real paper, by folder. */
export const blueprintMeasures = ({ questions, syllabus }: Content) => [
  ...EXAM_NUMBERS.map(examNo => ({
    where: `content/exams/${examNo}`,
    measures: examMeasures(
      questions.filter(one => one.examNo === examNo),
      syllabus,
    ),
  })),
  { where: 'content/exams', measures: bankMeasures(questions, syllabus) },
];

function slotFaults(question: BankQuestion, syllabus: Syllabus): string[] {
  const { skill = '', number, topic } = question;
  const entry = syllabus.find(({ id }) => id === skill);
  return broken(
    topic !== topicOfSlot(number) && `question ${number} is on ${topicOfSlot(number)}`,
    !entry?.slots.includes(number) && `real papers do not ask ${skill} at question ${number}`,
    number >= FIRST_PLAN_QUESTION && !question.plan && 'it shows no part of the plan',
    question.plan?.overlay && 'the plan does not print its callout',
    WIRING_SKILLS.test(skill) &&
      !(question.wiring && question.explanationImage) &&
      'it shows no 複線図',
    entry?.kind !== 'calc' && !question.wiring && !question.source && 'its key has no source',
  );
}

export function checkExams(content: Content) {
  const { faults, questions, syllabus } = content;
  for (const question of questions) {
    faults.add(placeOf(question), ...questionFaults(question), ...slotFaults(question, syllabus));
  }
  for (const { where, measures } of blueprintMeasures(content)) {
    for (const { name, value, least, most } of measures) {
      if (value < least) faults.add(where, `${name}: ${value}, fewer than ${least}`);
      if (value > most) faults.add(where, `${name}: ${value}, more than ${most}`);
    }
  }
}

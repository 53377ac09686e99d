import type { Question } from '../../../src/modules/bank';
import { showsItem, wordsOfNote } from '../../../src/modules/course';
import type { Item, Note } from '../../../src/modules/course';
import { createRandom } from '../../../src/modules/random';
import { plainText } from '../../../src/modules/text';
import type { Content } from '../load';
import { wordsOfQuestion } from '../words';

export type Entry = { id: string; skill: string } & (
  | { kind: 'question' | 'drill'; question: Question }
  | { kind: 'note'; title: string; note: Note; items: Item[] }
  | { kind: 'note'; item: Item }
);

export interface Selection {
  /** Matched against each entry's id. */
  only?: RegExp;
  /** Questions from each drill. By default, one for each of its members and at least five. */
  samples?: number;
  seed: number;
}

export function entriesOf(content: Content, { only, samples, seed }: Selection): Entry[] {
  const { questions, skills, course, gallery, generator } = content;
  const wanted = (id: string) => !only || only.test(id);
  const taught = skills.flatMap((skill): Entry[] => {
    const note = course.lessons.find(lesson => lesson.skill === skill.id)?.note;
    if (!note) return [];
    const count = wanted(`drill/${skill.id}/`) ? (samples ?? Math.max(5, skill.members.length)) : 0;
    const wishes = samples ? {} : { members: skill.members };
    const items = note.items.map(gallery.item);
    return [
      { id: `note/${skill.id}`, kind: 'note', skill: skill.id, title: skill.name.ja, note, items },
      ...generator.drill(skill, count, createRandom(seed), wishes).map((question, at): Entry => ({
        id: `drill/${skill.id}/${at + 1}`,
        kind: 'drill',
        skill: skill.id,
        question,
      })),
    ];
  });
  return [
    ...questions.map((question): Entry => ({
      id: question.id,
      kind: 'question',
      skill: question.skill ?? '',
      question,
    })),
    ...taught,
    ...course.items.map((item): Entry => {
      const skill = course.lessons.find(lesson => showsItem(lesson, item.id))?.skill ?? '';
      return { id: `book/${item.id}`, kind: 'note', skill, item };
    }),
  ].filter(({ id }) => wanted(id));
}

function wordsOf(entry: Entry): string[] {
  if ('item' in entry) return [entry.item.name, entry.item.use, entry.item.clue];
  if ('note' in entry) {
    const items = entry.items.map(({ name, clue }) => `${name}：${clue}`);
    return [entry.title, ...wordsOfNote(entry.note), ...items];
  }
  const { choices, correct } = entry.question;
  const labelled = choices.map(choice => ({ ...choice, text: `${choice.label}．${choice.text}` }));
  return [...wordsOfQuestion({ ...entry.question, choices: labelled }), `正解：${correct}`];
}

export const asRecord = (entry: Entry) => ({
  id: entry.id,
  kind: entry.kind,
  skill: entry.skill,
  text: wordsOf(entry).map(plainText).join('\n'),
});

import type { Question } from '../bank';
import type { Course, Item, Skill } from '../course';
import { wordsOfNote } from '../course';
import type { Document } from '../search';

export type Found = { id: string } & ({ skill: Skill } | { item: Item } | { question: Question });

/** All that search can find: notes, then the picture book, then the bank's questions. */
export function documentsOf(
  { lessons, items }: Course,
  skills: readonly Skill[],
  questions: readonly Question[],
): Document<Found>[] {
  return [
    ...skills.flatMap(skill =>
      lessons
        .filter(lesson => lesson.skill === skill.id)
        .map(({ keywords, note }) => ({
          hit: { id: skill.id, skill },
          title: skill.name.ja,
          keywords: [...keywords, ...skill.name.en.split(' ')],
          body: wordsOfNote(note).join('\n'),
        })),
    ),
    ...items.map(item => ({
      hit: { id: item.id, item },
      title: item.name,
      keywords: item.aliases,
      body: [item.family, item.use, item.clue].join('\n'),
    })),
    ...questions.map(question => ({
      hit: { id: question.id, question },
      title: '',
      keywords: [],
      body: [
        question.stem,
        ...question.choices.map(({ name, text }) => name ?? text),
        question.explanation,
      ].join('\n'),
    })),
  ];
}

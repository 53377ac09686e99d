import type { Lesson, Note } from './types';

export const showsItem = ({ items, note }: Lesson, id: string) =>
  items.includes(id) || note.items.includes(id);

/** Every piece of text that a note shows outside its figures. */
export const wordsOfNote = ({ rule, tables, why, example, trap, source }: Note) => [
  rule,
  ...tables.flatMap(({ head, rows }) => [head, ...rows].map(row => row.join(' | '))),
  why,
  example.text,
  ...example.working,
  trap,
  source,
];

import type { Note } from './types';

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

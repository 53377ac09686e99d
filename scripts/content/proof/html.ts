import { splitExplanation } from '../../../src/modules/bank';
import type { ImageRef, PlanView, Question } from '../../../src/modules/bank';
import type { Item, Note, Table } from '../../../src/modules/course';
import { escapeXml } from '../../../src/modules/drawing';
import { parseMarkup, stressPolarity, typeset } from '../../../src/modules/text';
import type { Piece } from '../../../src/modules/text';
import type { Entry } from './entries';

interface Printing {
  /** Leave out keys, names and explanations, for a reader who is to solve the questions. */
  blind: boolean;
  image(source?: ImageRef | PlanView): string;
}

function pieceHtml(piece: Piece): string {
  const all = (pieces: Piece[]) => pieces.map(pieceHtml).join('');
  switch (piece.kind) {
    case 'text':
      return escapeXml(piece.text);
    case 'bold':
      return `<b>${all(piece.inner)}</b>`;
    case 'root':
      return `√<span class="root">${all(piece.inner)}</span>`;
    case 'fraction':
      return `<span class="fraction"><span>${all(piece.above)}</span><span>${all(piece.below)}</span></span>`;
    default:
      return `<${piece.kind}>${all(piece.inner)}</${piece.kind}>`;
  }
}

const tag = (name: string, text?: string) =>
  text ? `<${name}>${parseMarkup(typeset(text)).map(pieceHtml).join('')}</${name}>` : '';

const box = (kind: string, parts: string[]) =>
  parts.length ? `<div class="${kind}">${parts.join('')}</div>` : '';

const workingHtml = (steps: string[]) =>
  box(
    'working',
    steps.map(step => tag('p', step)),
  );

function tableHtml({ head, rows }: Table): string {
  const row = (cells: string[], name: string) =>
    `<tr>${cells.map(cell => tag(name, cell || ' ')).join('')}</tr>`;
  return `<table>${row(head, 'th')}${rows.map(cells => row(cells, 'td')).join('')}</table>`;
}

function questionHtml(question: Question, { blind, image }: Printing): string[] {
  const choices = question.choices.map(choice =>
    box(`choice ${!blind && choice.label === question.correct ? 'key' : ''}`, [
      tag('span', `**${choice.label}．** ${choice.text}`),
      image(choice.image),
      ...(blind ? [] : [tag('b', choice.name), tag('small', choice.reason)]),
    ]),
  );
  const asked = [
    tag('p', stressPolarity(question.stem)),
    image(question.stemImage ?? question.plan),
    box(`choices ${question.choices.some(choice => choice.image) ? 'pictures' : ''}`, choices),
  ];
  if (blind) return asked;
  const { point, working, remember } = splitExplanation(question.explanation);
  return [
    ...asked,
    tag('h3', point),
    workingHtml(working),
    image(question.explanationImage),
    tag('p', remember),
    tag('small', question.source),
  ];
}

const itemHtml = (item: Item, { blind, image }: Printing) => [
  image(item.id),
  ...(blind ? [] : [tag('b', item.name), tag('small', `${item.clue}${item.use}`)]),
];

function noteHtml(note: Note, items: Item[], printing: Printing): string[] {
  return [
    tag('p', note.rule),
    ...note.tables.map(tableHtml),
    ...note.figures.map(figure => printing.image(figure.image)),
    box(
      'choices pictures',
      items.map(item => box('choice', itemHtml(item, printing))),
    ),
    tag('h3', 'なぜ') + tag('p', note.why),
    tag('h3', '例') + tag('p', note.example.text),
    printing.image(note.example.figure?.image),
    workingHtml(note.example.working),
    tag('h3', 'ひっかけ') + tag('p', note.trap),
    tag('small', note.source),
  ];
}

function bodyHtml(entry: Entry, printing: Printing): string[] {
  if ('question' in entry) return questionHtml(entry.question, printing);
  if ('item' in entry) return itemHtml(entry.item, printing);
  return [tag('h3', entry.title), ...noteHtml(entry.note, entry.items, printing)];
}

export const entryHtml = (entry: Entry, heading: string, printing: Printing) =>
  `<article><h2>${escapeXml(heading)}</h2>${bodyHtml(entry, printing).join('')}</article>`;

import * as v from 'valibot';
import type { Option } from '../../../course';
import { keysOf } from '../../../lists';
import { figureOf } from '../../items';
import { defineTemplate } from '../../template';
import { rowOf } from '../shared/givens';
import { FOILS, purposeOf, sourceOf, TOOLS } from './tools';
import type { Tool } from './tools';

type Row = (typeof TOOLS)[Tool];

const amongFoils = (id: string, stem: (asked: Row) => string, option: (row: Row) => Option) =>
  defineTemplate({
    id,
    skill: 'tool-purpose',
    givens: v.pipe(
      v.object({ tool: rowOf(TOOLS), foils: v.array(rowOf(TOOLS)) }),
      v.check(
        ({ tool, foils }) => foils.every(foil => FOILS[tool].includes(foil)),
        'A foil may share a use with the tool',
      ),
    ),
    roll(random) {
      const tool = random.pick(keysOf(TOOLS));
      return { tool, foils: random.shuffle(FOILS[tool]) };
    },
    ask({ tool, foils }, setting) {
      const picture = setting.item(`pic_${tool}`);
      return {
        stem: stem(TOOLS[tool]),
        key: option(TOOLS[tool]),
        wrong: foils.map(foil => option(TOOLS[foil])),
        point: `${TOOLS[tool].name}は，${picture.use}`,
        working: [],
        remember: picture.clue,
        explanationFigure: figureOf(picture),
        source: sourceOf(tool),
      };
    },
  });

export const toolPurposeTemplates = [
  amongFoils(
    'purpose-of-tool',
    ({ name }) => `${name}を用いて行う作業は。`,
    ({ name, work }) => ({ text: work, reason: `${name}で行う作業である。` }),
  ),
  amongFoils(
    'tool-for-work',
    ({ work }) => `${work}に適した工具は。`,
    row => ({ text: row.name, reason: purposeOf(row) }),
  ),
];

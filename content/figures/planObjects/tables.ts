import { MOUNTINGS } from '../../../src/modules/drills/templates/planObjects/mounting';
import { SUFFIXES } from '../../../src/modules/drills/templates/planObjects/pickReceptacle';
import { isPiped, usedBy, WORKS } from '../../../src/modules/drills/templates/planObjects/works';
import type { Work } from '../../../src/modules/drills/templates/planObjects/works';
import { keysOf } from '../../../src/modules/lists';
import { entryOf } from './book';

const names = (pictures: readonly string[]) => pictures.map(id => entryOf(id).name).join('，');
const heading = (work: Work) =>
  WORKS[work].name + (isPiped(work) ? `（**${WORKS[work].code}**）` : '');

const rowsOf = (picturesIn: (work: Work) => string[]) =>
  keysOf(WORKS)
    .filter(work => picturesIn(work).length)
    .map(work => [heading(work), names(picturesIn(work))]);

const fittingsOf = (work: Work) =>
  usedBy(work, 'parts').flatMap(({ job, picture }) => (job === 'enclose' ? [] : picture));

export const tables = {
  plan_work_tools: {
    head: ['工事（傍記）', '使う工具'],
    rows: rowsOf(work => Object.values(WORKS[work].tools)),
  },
  plan_work_fittings: { head: ['工事（傍記）', '使う材料'], rows: rowsOf(fittingsOf) },
  plan_own_fittings: {
    head: ['この管がなければ', 'これは使わない'],
    rows: rowsOf(work =>
      fittingsOf(work).filter(id => Object.values(WORKS[work].ownParts).includes(id)),
    ),
  },
  switch_boxes: {
    head: ['配線', 'ボックスなど'],
    rows: Object.values(MOUNTINGS).map(({ wiring, box, mayUse }) => [
      wiring,
      names(box ? [box] : mayUse),
    ]),
  },
  receptacle_suffix_looks: {
    head: ['傍記', '意味', '実物'],
    rows: Object.entries(SUFFIXES).map(([suffix, words]) => [suffix, ...words]),
  },
};

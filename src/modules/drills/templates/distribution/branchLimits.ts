import * as v from 'valibot';
import {
  BASE_AMPACITY,
  BRANCH_RULES,
  branchRule,
  conductorName,
} from '../../../electrical/distribution';
import type { BranchRule } from '../../../electrical/distribution';
import { defineTemplate } from '../../template';
import { positive } from '../shared/givens';
import { branchTeaching } from './branchChains';
import { protectionName, receptacleRange } from './tables';

const PARTS = {
  wire: {
    wanted: '10 m 先のコンセントまでの配線に使える軟銅線の，最小の太さ',
    name: '電線の最小の太さ',
    text: (rule: BranchRule) => conductorName(rule.leastWire),
    rank: (rule: BranchRule) => BASE_AMPACITY[rule.leastWire],
  },
  receptacle: {
    wanted: '接続できるコンセントの定格電流の範囲を，過不足なく示したもの',
    name: 'コンセントの定格電流',
    text: receptacleRange,
    rank: (rule: BranchRule) => BRANCH_RULES.indexOf(rule),
  },
};

/** One cell of the branch-circuit table, among the others of its column. */
export const branchLimitTemplate = defineTemplate({
  id: 'branch-limit',
  skill: 'branch-circuit-design',
  givens: v.object({
    ratingA: positive,
    fuse: v.optional(v.boolean()),
    part: v.picklist(['wire', 'receptacle']),
  }),
  roll(random) {
    const { ratingA, fuse } = random.pick(BRANCH_RULES.slice(1));
    return { ratingA, fuse, part: random.pick(['wire', 'receptacle'] as const) };
  },
  ask({ part, ...protection }) {
    const { wanted, name, text, rank } = PARTS[part];
    const rule = branchRule(protection);
    const option = (row: BranchRule) => ({
      text: text(row),
      rank: rank(row),
      reason: `${protectionName(row)}の回路での値である。`,
    });
    const gap = (row: BranchRule) =>
      Math.abs(BRANCH_RULES.indexOf(row) - BRANCH_RULES.indexOf(rule));
    return {
      stem: `定格電流 ${protectionName(protection)}で保護する分岐回路がある。${wanted}は。`,
      key: option(rule),
      wrong: BRANCH_RULES.filter(row => row !== rule)
        .sort((a, b) => gap(a) - gap(b))
        .map(option),
      working: [`${protectionName(protection)}では，${name}は「${text(rule)}」である。`],
      ...branchTeaching(protection),
    };
  },
});

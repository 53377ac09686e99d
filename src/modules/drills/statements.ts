import type { Option, Statement, StatementSet } from '../course';
import type { Random } from '../random';
import type { Draft } from './draft';

type Side = 'yes' | 'no';

const opposite = (side: Side): Side => (side === 'yes' ? 'no' : 'yes');

const foils = (set: StatementSet, asked: Statement, side: Side) =>
  set.statements.filter(other => other !== asked && other[opposite(side)].length);

/** The ways in which a statement can be the key: as the one that holds, or the one that fails. */
export function askings(set: StatementSet, asked: Statement) {
  const stems = [
    { side: 'yes', stem: set.askYes },
    { side: 'no', stem: set.askNo },
  ] as const;
  return stems.flatMap(({ side, stem }) =>
    stem && asked[side].length && foils(set, asked, side).length >= 3 ? [{ side, stem }] : [],
  );
}

/** One statement among three of the other kind, each about a different fact. */
export function askStatement(set: StatementSet, asked: Statement, random: Random): Draft {
  const { side, stem } = random.pick(askings(set, asked));
  const option = (statement: Statement, as: Side): Option => ({
    text: random.pick(statement[as]),
    reason: statement.why,
  });
  return {
    stem,
    key: option(asked, side),
    wrong: random.sample(foils(set, asked, side), 3).map(foil => option(foil, opposite(side))),
    point: asked.why,
    working: [],
    remember: set.remember,
    source: asked.source ?? set.source,
  };
}

import type { Figure } from '../../../../course';
import { INK, line, lineArt, path, place } from '../../../../drawing';
import { caption, fuse, junction, letterBox, wire } from '../../../../drawing/circuit';
import { drawSymbol, PLAIN_OUTLET_AMPS } from '../../../../drawing/symbols';
import { conductorLabel } from '../../../../electrical/distribution';
import type { BranchCircuit } from '../../../../electrical/distribution';
import { amps } from '../quantities';
import { protectionName } from '../tables';

export interface Chain extends BranchCircuit {
  receptacleA: number;
  count: number;
}

const X = 62;

function inWords({ receptacleA, count }: Chain) {
  const label = `定格電流 ${amps(receptacleA)} の\nコンセント ${count} 個`;
  return {
    drawn: [
      path(`M${X} 120l-4.5-12h9z`, { fill: INK, stroke: 'none' }),
      caption([85, 141], { label }),
    ],
    said: label.replace('\n', ''),
  };
}

function asSymbol({ receptacleA, count }: Chain) {
  const suffixes = [
    count > 1 && count,
    receptacleA !== PLAIN_OUTLET_AMPS && `${receptacleA}A`,
  ].filter(Boolean);
  return {
    drawn: [
      place([X, 131], drawSymbol({ kind: 'receptacle', wall: 's' }), { scale: 1.5 }),
      caption([X, 131], { label: suffixes.join('\n'), side: 'right' }, 20),
    ],
    said: `${suffixes.length ? `${suffixes.join(' と ')} を傍記した` : '傍記のない'}コンセントの図記号`,
  };
}

/** A breaker or fuse, its wire and its receptacles, hanging from a feeder. */
export function chainFigure(chain: Chain, bySymbol = false): Figure {
  const [rating, size] = [amps(chain.ratingA), conductorLabel(chain.wire)];
  const { drawn, said } = bySymbol ? asSymbol(chain) : inWords(chain);
  const image = lineArt(
    170,
    164,
    line(
      [
        [X - 34, 12],
        [X + 80, 12],
      ],
      { strokeWidth: 2.6 },
    ),
    junction([X, 12]),
    chain.fuse
      ? fuse([X, 12], [X, 72], { label: `ヒューズ\n${rating}` })
      : letterBox([X, 12], [X, 72], 'B', { label: rating }),
    wire([X, 72], [X, 116]),
    caption([X, 86], { label: size, side: 'right' }, 9),
    drawn,
  );
  return { image, alt: `${protectionName(chain)}，電線 ${size}，${said}` };
}

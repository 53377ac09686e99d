/** Half-lapped wraps over a joint of 1.6 or 2.0 mm wire. One wrap makes two layers. */
export const TAPES = {
  vinyl: { name: 'ビニルテープ', thicknessMm: 0.2, leastWraps: 2, needsCover: false },
  polyethylene: {
    name: '黒色粘着性ポリエチレン絶縁テープ',
    thicknessMm: 0.5,
    leastWraps: 1,
    needsCover: false,
  },
  selfFusing: { name: '自己融着性絶縁テープ', thicknessMm: 0.5, leastWraps: 1, needsCover: true },
} as const;
export type Tape = keyof typeof TAPES;

export const LAYERS_PER_WRAP = 2;

export interface Taping {
  tape: Tape;
  wraps: number;
  /** Whether protective tape is wound over it. */
  covered: boolean;
}

export const isTapedEnough = ({ tape, wraps, covered }: Taping) =>
  wraps >= TAPES[tape].leastWraps && (covered || !TAPES[tape].needsCover);

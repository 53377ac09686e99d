import type { Branch, Breaker, Supply } from '../../src/modules/plan';

const KINDS: Record<string, Breaker['kind']> = {
  B: 'breaker',
  BE: 'leakage_breaker',
  BM: 'motor_breaker',
};

/** From its letters (BM for a motor breaker) and ratings: 'B 2P1E 20A', 'BE 3P2E 60AF 50A'. */
export function breaker(spec: string, more?: Partial<Breaker>): Breaker {
  const [, code = '', poles, elements, frame, amps] =
    /^(\w+) (\d)P(\d)E (?:(\d+)AF )?(\d+)A$/.exec(spec) ?? [];
  const kind = KINDS[code];
  if (!kind) throw new Error(`${spec} is not a breaker`);
  return {
    kind,
    poles: Number(poles),
    elements: Number(elements),
    amps: Number(amps),
    frameAmps: frame ? Number(frame) : undefined,
    ...more,
  };
}

export const branch = (
  letter: string,
  supply: Supply,
  spec: string,
  use?: string,
  more?: Partial<Branch>,
): Branch => ({ letter, supply, breaker: breaker(spec), use, ...more });

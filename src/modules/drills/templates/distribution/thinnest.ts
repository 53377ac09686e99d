interface Candidate {
  /** The size, as a bare number. */
  text: string;
  /** What this size gives, as a clause that the verdict can follow. */
  finding: string;
  adequate: boolean;
}

/**
 * Wire sizes as choices, thinnest first. The key is the first that is adequate, and `tried` holds
 * it and the size before it, which together prove the answer.
 */
export function thinnestAdequate<Wire extends Candidate>(wires: Wire[]) {
  const thinnest = wires.find(({ adequate }) => adequate);
  if (!thinnest) throw new Error('None of the wire sizes is adequate');
  const option = ({ text, finding }: Candidate, verdict: string) => ({
    text,
    rank: Number(text),
    reason: `${finding}，${verdict}。`,
  });
  const options = {
    key: option(thinnest, '条件を満たす最も細い電線である'),
    wrong: wires
      .filter(one => one !== thinnest)
      .map(one => option(one, one.adequate ? '条件は満たすが最小ではない' : '条件を満たさない')),
  };
  return { thinnest, options, tried: wires.slice(0, wires.indexOf(thinnest) + 1).slice(-2) };
}

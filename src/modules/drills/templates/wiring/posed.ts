import type { Draft } from '../../draft';

/** The part of a question that is the same on a plan and on a circuit of its own. */
export interface Posed extends Pick<Draft, 'key' | 'wrong' | 'point' | 'remember' | 'source'> {
  /** What follows ①で示す. */
  asking: string;
  /** For ただし，: each is followed by とし or とする. */
  conditions: string[];
  /** Whole sentences to follow those. */
  notes: string[];
}

/** A dwelling may take 300 V to earth only for an appliance of this power or more (第143条). */
export const DWELLING_APPLIANCE_LEAST_KW = 2;

export interface BreakerPole {
  /** The line of the single-phase three-wire supply that the pole is wired to. */
  line: 'L1' | 'N' | 'L2';
  hasElement: boolean;
}

/** Only a branch breaker's neutral pole may lack a trip element (電技解釈 第149条第1項). */
export const unprotectedPoles = (poles: readonly BreakerPole[]) =>
  poles.filter(({ line, hasElement }) => line !== 'N' && !hasElement);

import { crimpTerminal, insulatingTape, pSleeve, pushInConnector, ringSleeve } from './joints';

export const drawings = {
  pic_ring_sleeve: ringSleeve,
  pic_push_in_connector: pushInConnector,
  pic_p_sleeve: pSleeve,
  pic_crimp_terminal: crimpTerminal,
  pic_insulating_tape: insulatingTape,
};

import { lineCard } from '../../../src/modules/drawing/symbols';
import { cardsOf } from '../cards';

export const drawings = {
  ...cardsOf('riser_up', 'riser_down', 'riser_through', 'service_point', 'earth', 'earth_terminal'),
  sym_line_ceiling: lineCard('ceiling'),
  sym_line_floor: lineCard('floor'),
  sym_line_exposed: lineCard('exposed'),
  sym_line_buried: lineCard('buried'),
  sym_line_floor_exposed: lineCard('floor_exposed'),
  sym_wire_count: lineCard('ceiling', '', 3),
};

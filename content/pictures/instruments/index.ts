import { earthTester, insulationTester, multimeter } from './analogue';
import { clampMeter, luxMeter, phaseTester, voltageDetector } from './handheld';

export const drawings = {
  pic_clamp_meter: clampMeter,
  pic_earth_tester: earthTester,
  pic_insulation_tester: insulationTester,
  pic_lux_meter: luxMeter,
  pic_multimeter: multimeter,
  pic_phase_tester: phaseTester,
  pic_voltage_detector: voltageDetector,
};

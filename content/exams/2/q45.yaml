skill: pick-instrument
template: pick-instrument
givens:
  about: phaseOrder
  choices:
    - pic_phase_tester
    - pic_earth_tester
    - pic_voltage_detector
    - pic_clamp_meter
position: イ

skill: jointing-tool-and-sleeve
template: jointing-tool-and-sleeve
givens:
  about: tool
  choices:
    - pic_crimper_ring_sleeve
    - pic_knockout_punch
    - pic_bolt_cutter
    - pic_hydraulic_crimper
position: ニ

skill: pick-luminaire
template: pick-luminaire
givens:
  choices:
    - pic_chandelier
    - pic_downlight
    - pic_ceiling_light
    - pic_pendant
position: イ

skill: pick-apparatus
template: pick-apparatus
givens:
  choices:
    - pic_box_switch
    - pic_capacitor
    - pic_time_switch
    - pic_neon_transformer
position: ロ

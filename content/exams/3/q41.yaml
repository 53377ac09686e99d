skill: pick-box
template: pick-box
givens:
  choices:
    - pic_pull_box
    - pic_exposed_switch_box_steel
    - pic_flush_switch_box_resin
    - pic_outlet_box
position: ニ

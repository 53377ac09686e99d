skill: switch-mounting-parts
template: switch-mounting-parts
givens:
  about: box
  choices:
    - pic_exposed_switch_box_steel
    - pic_vvf_joint_box
    - pic_exposed_switch_box_resin
    - pic_flush_switch_box_resin
position: ニ

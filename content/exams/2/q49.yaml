skill: tools-for-plan-work
template: tools-for-plan-work
givens:
  choices:
    - pic_pipe_bender
    - pic_chamfer_tool
    - pic_fish_tape
    - pic_torch
position: イ

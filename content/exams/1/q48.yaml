skill: tools-for-plan-work
template: tools-for-plan-work
givens:
  choices:
    - pic_reamer
    - pic_threader
    - pic_torch
    - pic_resin_pipe_cutter
position: イ

skill: fittings-for-run
template: fittings-for-run
givens:
  choices:
    - pic_conduit_clamp
    - pic_insulating_bushing
    - pic_threaded_coupling
    - pic_threadless_box_connector
position: ハ

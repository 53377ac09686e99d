skill: survey-pairs
template: survey-pairs
givens:
  choices:
    - pic_fep_connector+pic_fep_conduit
    - pic_threadless_box_connector+pic_flexible_metal_conduit
    - pic_ts_coupling+pic_ve_conduit
    - pic_crimper_ring_sleeve+pic_ring_sleeve
position: ロ

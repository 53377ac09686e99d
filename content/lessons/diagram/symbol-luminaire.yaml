keywords: [しょうめいきぐ, ずきごう, ぺんだんと, しーりんぐ, ひっかけしーりんぐ, うめこみきぐ, けいこうとう, ゆうどうとう, おくがいとう, らんぷれせぷたくる, ダウンライト]
note:
  rule: |
    照明器具は**大きな円**，蛍光灯は**細長い長方形**が基本で，中の文字や線で種類を表す。
    **横線**はペンダント（つり下げ），**CL** は天井直付，**CH** はシャンデリヤ，**DL** は埋込器具，**R** はランプレセプタクル，**( )** は引掛シーリングである。
    壁に付けるものは，円の壁側を黒く塗る。
    長方形の中の円が，**砂時計の形なら誘導灯**，黒一色なら非常用照明である。
    屋外灯は**二重の円**である。横の英字（傍記）は光源で，**H** は水銀灯，**M** はメタルハライド灯，**N** はナトリウム灯を表す。ふつうの円に添えても意味は同じである。
  items: &family
    - sym_light
    - sym_wall_light
    - sym_pendant
    - sym_ceiling_light
    - sym_chandelier
    - sym_downlight
    - sym_lamp_receptacle
    - sym_ceiling_rose_square
    - sym_ceiling_rose_round
    - sym_fluorescent
    - sym_fluorescent_pull
    - sym_fluorescent_wall
    - sym_exit_sign
    - sym_emergency_light
    - sym_outdoor_light
    - sym_mercury_lamp
    - sym_metal_halide_lamp
    - sym_sodium_lamp
    - sym_lighting_duct
  why: 取り付け方が違えば，天井の穴や受け口などの準備も違う。図記号は，光り方よりも取り付け方を描き分けている。
  example: 食卓の上の円に横線が 1 本あればペンダントである。庭の二重の円に N100 とあれば，100 W のナトリウム灯である。
  trap: DL は埋込器具，LD はライティングダクトである。水銀灯は Mercury の M ではなく，元素記号 Hg の H を使う。
  source: JIS C 0303
items: *family

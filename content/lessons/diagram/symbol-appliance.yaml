keywords: [るーむえあこん, おくないゆにっと, おくがいゆにっと, でんりょくりょうけい, かんきせん, ちゃいむ, こがたへんあつき, でんねつき, ずきごう, 室外機]
note:
  rule: |
    長方形に **RC** はルームエアコンで，横の文字（傍記）が **I なら屋内ユニット，O なら屋外ユニット**である。
    **Wh** は電力量計で，使った電力量（電力×時間）を量る。四角でも円でも同じ計器である。
    羽根の形は換気扇で，円で囲めば壁付，**四角で囲めば天井付**である。円に H は電熱器である。
    円に **T** は小形変圧器で，傍記の B はベル用，R はリモコン用，N はネオン用である。
    四角に音符はチャイム，四角に黒丸はその押しボタンである。
  items: &family
    - sym_air_conditioner_indoor
    - sym_air_conditioner_outdoor
    - sym_fan
    - sym_ceiling_fan
    - sym_heater
    - sym_transformer
    - sym_bell_transformer
    - sym_neon_transformer
    - sym_chime
    - sym_push_button
    - sym_meter
  why: I は Indoor（屋内），O は Outdoor（屋外），H は Heater（電熱器），T は Transformer（変圧器）の頭文字である。Wh は電力量の単位そのものである。
  example: 壁をはさんで RC が二つ並んでいれば，部屋の中のものに I，建物の外のものに O を傍記する。
  trap: Wh の目的は「電力」ではなく「電力量」の測定である。選択肢は 1 文字しか違わないことがある。
  source: JIS C 0303
items: *family

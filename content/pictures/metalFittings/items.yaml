family: 金属管と附属品
items:
  - id: pic_threadless_conduit
    name: ねじなし電線管
    aliases: [ねじなしでんせんかん, E管, 金属管, きんぞくかん]
    use: 止めねじ式の附属品でつなぐ鋼の管で，金属管工事に用いる。
    look: 端まで表面が滑らかな，肉の薄い銀色のまっすぐな管
    clue: 金属の光沢があり，肉が薄く，管の端にねじがない。図面の記号は E。
    lookAlikes: [pic_threaded_conduit, pic_ve_conduit, pic_flexible_metal_conduit, pic_pf_conduit]
  - id: pic_threaded_conduit
    name: 薄鋼電線管
    aliases: [うすこうでんせんかん, C管, 金属管, きんぞくかん]
    use: 端に切ったねじでつなぐ鋼の管で，金属管工事に用いる。
    look: 両端の外側にねじが切られた，銀色のまっすぐな管
    clue: 金属の光沢があり，管の端の外側にねじが切ってある。
    lookAlikes: [pic_threadless_conduit, pic_ve_conduit, pic_flexible_metal_conduit]
  - id: pic_flexible_metal_conduit
    name: 2種金属製可とう電線管
    aliases: [にしゅきんぞくせいかとうでんせんかん, プリカチューブ, F2]
    use: 手で曲げられる金属の管で，電動機など振動する機器への配管に用いる。
    look: 浅いらせんの溝があり，緩く曲がった銀色の管
    clue: 金属の光沢と浅いらせんの溝があり，手で曲がる。図面の記号は F2。
    lookAlikes: [pic_pf_conduit, pic_fep_conduit, pic_threadless_conduit, pic_cd_conduit]
  - id: pic_threadless_coupling
    name: ねじなしカップリング
    aliases: [ねじなしかっぷりんぐ]
    use: ねじなし電線管相互をまっすぐに接続するのに用いる。
    look: 両端の近くに止めねじが1本ずつ立つ，銀色の筒
    clue: 金属の筒の両端に止めねじが立つ。
    lookAlikes: [pic_combination_coupling, pic_threaded_coupling, pic_threadless_box_connector, pic_ts_coupling]
  - id: pic_threaded_coupling
    name: ねじ付カップリング
    aliases: [ねじつきかっぷりんぐ, 薄鋼電線管用カップリング]
    use: ねじを切った薄鋼電線管相互を接続するのに用いる。
    look: 内側に細かいねじが切られ，外側には何もない銀色の筒
    clue: 止めねじがなく，筒の内側に細かいねじが切ってある。
    lookAlikes: [pic_threadless_coupling, pic_combination_coupling, pic_ts_coupling, pic_flexible_box_connector]
  - id: pic_combination_coupling
    name: コンビネーションカップリング
    aliases: [こんびねーしょんかっぷりんぐ]
    use: 2種金属製可とう電線管とねじなし電線管とを接続するのに用いる。
    look: 一方の口の内側に粗いらせんの溝があり，反対側に止めねじが1本立つ銀色の筒
    clue: 止めねじは片側だけで，反対側の口には粗いらせんの溝がある。
    lookAlikes: [pic_threadless_coupling, pic_flexible_box_connector, pic_threaded_coupling, pic_threadless_box_connector]
  - id: pic_threadless_box_connector
    name: ねじなしボックスコネクタ
    aliases: [ねじなしぼっくすこねくた]
    use: ねじなし電線管を差し込んで，金属製のボックスに接続するのに用いる。
    look: 止めねじと座金付きの小ねじが立ち，一端のおねじにナットが付いた銀色の筒
    clue: 止めねじと接地用の端子ねじがあり，一端にロックナットが付く。
    lookAlikes: [pic_flexible_box_connector, pic_threadless_coupling, pic_combination_coupling, pic_pf_box_connector]
  - id: pic_flexible_box_connector
    name: 2種金属製可とう電線管用ボックスコネクタ
    aliases: [にしゅきんぞくせいかとうでんせんかんようぼっくすこねくた, ストレートボックスコネクタ, プリカ用コネクタ]
    use: 2種金属製可とう電線管をボックスに接続するのに用いる。
    look: 口の内側に粗いらせんの溝があり，反対側のおねじにナットが付いた銀色の筒
    clue: 止めねじがなく，口に粗いらせんの溝，反対側にロックナットがある。
    lookAlikes: [pic_threadless_box_connector, pic_combination_coupling, pic_pf_box_connector, pic_fep_connector]
  - id: pic_normal_bend
    name: ノーマルベンド
    aliases: [のーまるべんど]
    use: 金属管の配管を，緩やかな曲線で直角に曲げる箇所に用いる。
    look: 大きな弧を描いて直角に曲がり，両端に差込口がある銀色の管
    clue: 大きな弧で直角に曲げてある管で，ふたはない。
    lookAlikes: [pic_universal, pic_entrance_cap, pic_flexible_metal_conduit, pic_threadless_coupling]
  - id: pic_universal
    name: ユニバーサル
    aliases: [ゆにばーさる, ユニバーサルエルボ]
    use: 露出した金属管が柱などの角で直角に曲がる箇所に付け，ふたを開けて通線するのに用いる。
    look: 二つの差込口が直角に向き，ねじ止めのふたが付いた L 字形の金具
    clue: 小さな L 字形で，通線のために外せるふたが付く。
    lookAlikes: [pic_normal_bend, pic_entrance_cap, pic_exposed_switch_box_steel, pic_combination_coupling]
  - id: pic_insulating_bushing
    name: 絶縁ブッシング
    aliases: [ぜつえんぶっしんぐ]
    use: 金属管の端やボックスコネクタにねじ込み，電線の被覆を保護するのに用いる。
    look: 外側に滑り止め，内側にねじがあり，口の縁が丸いえんじ色の輪の表と裏
    clue: 内側にねじのある樹脂の輪で，電線が触れる口の縁が丸い。
    lookAlikes: [pic_rubber_bushing, pic_locknut, pic_ring_reducer]
  - id: pic_rubber_bushing
    name: ゴムブッシング
    aliases: [ごむぶっしんぐ, グロメット]
    use: 金属製ボックスの穴にはめ，通すケーブルの損傷を防ぐのに用いる。
    look: 外周に溝があり，中央が薄い膜でふさがれた黒い円盤が2個
    clue: 黒いゴムの円盤で，外周にボックスの板をはさむ溝がある。ねじはない。
    lookAlikes: [pic_insulating_bushing, pic_ring_reducer, pic_locknut]
  - id: pic_locknut
    name: ロックナット
    aliases: [ろっくなっと]
    use: 金属管やコネクタのねじに締め込み，ボックスに固定するのに用いる。
    look: 外周に六つの突起があり，内側にねじが切られた薄い金属の輪
    clue: 薄い金属の輪で，内側にねじ，外周に工具を掛ける角がある。
    lookAlikes: [pic_ring_reducer, pic_insulating_bushing, pic_rubber_bushing]
  - id: pic_ring_reducer
    name: リングレジューサ
    aliases: [りんぐれじゅーさ]
    use: ボックスのノックアウトの径が，金属管の外径より大きいときに用いる。
    look: 穴のまわりに低い段が付いた，薄く丸い金属の板が2枚
    clue: 段の付いた薄い座金で，ねじがない。2枚でボックスの板をはさむ。
    lookAlikes: [pic_locknut, pic_insulating_bushing, pic_rubber_bushing]
  - id: pic_entrance_cap
    name: エントランスキャップ
    aliases: [えんとらんすきゃっぷ]
    use: 屋外の金属管の端に取り付け，電線の引込口から雨水が入るのを防ぐのに用いる。
    look: 管の差込口の上に丸い頭があり，三つの穴が斜め下を向いた金具
    clue: 丸い頭が雨よけになり，電線を通す穴が斜め下を向く。
    lookAlikes: [pic_universal, pic_threadless_box_connector, pic_normal_bend, pic_dead_end_insulator]

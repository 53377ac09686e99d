family: 電線・ケーブル
items:
  - id: pic_vvf_2c
    name: VVFケーブル（2心）
    aliases: [ぶいぶいえふ, 600Vビニル絶縁ビニルシースケーブル平形, ひらがた, Fケーブル, VA]
    use: ビニル絶縁の平形ケーブルで，心線2本の屋内配線に用いる。
    look: 灰色の平たい外装から，黒と白の2本の心線が出ている
    clue: 灰色で平たく，心線は黒・白の2本。EM の表示はない。
    lookAlikes: [pic_vvf_3c, pic_vvr, pic_em_eef, pic_cv]
  - id: pic_vvf_3c
    name: VVFケーブル（3心）
    aliases: [ぶいぶいえふ, 600Vビニル絶縁ビニルシースケーブル平形, ひらがた, Fケーブル, VA]
    use: ビニル絶縁の平形ケーブルで，心線3本の屋内配線に用いる。
    look: 灰色の平たい外装から，黒，白，赤の3本の心線が出ている
    clue: 灰色で平たく，黒・白・赤の3本の心線が横一列に並ぶ。
    lookAlikes: [pic_vvf_2c, pic_vvr, pic_cv, pic_cvt]
  - id: pic_vvr
    name: VVRケーブル
    aliases: [ぶいぶいあーる, 600Vビニル絶縁ビニルシースケーブル丸形, まるがた, SVケーブル]
    use: ビニル絶縁の丸形ケーブルで，引込口配線や幹線などに用いる。
    look: 灰色の丸い外装から，紙の詰め物と黒，白の心線が出ている
    clue: 断面が丸く，心線のすき間に紙などの介在物が詰まる。シース（外装）は灰色が多い。
    lookAlikes: [pic_vvf_2c, pic_em_eef, pic_cvt, pic_iv]
  - id: pic_cv
    name: CVケーブル
    aliases: [しーぶい, 600V架橋ポリエチレン絶縁ビニルシースケーブル, かきょうぽりえちれん]
    use: 架橋ポリエチレン絶縁の丸形ケーブルで，幹線や動力回路に用いる。
    look: 黒く丸い1本の外装から，より線の心線が3本出ている
    clue: 黒く丸い一つのシース（外装）に，心線がまとめて入る。
    lookAlikes: [pic_vvf_3c, pic_iv, pic_em_eef]
  - id: pic_cvt
    name: CVTケーブル
    aliases: [しーぶいてぃー, トリプレックス形, 600V架橋ポリエチレン絶縁ビニルシースケーブル（単心3本のより線）]
    use: 単心のケーブル3本をより合わせたもので，電流の大きな幹線に用いる。
    look: 黒い外装をもつ3本の線が，縄のようにより合わせてある
    clue: 1本ずつシース（外装）をもつ3本が，縄のようにより合わせてある。
    lookAlikes: [pic_vvr, pic_vvf_3c, pic_iv]
  - id: pic_em_eef
    name: EM-EEFケーブル
    aliases: [いーえむいーいーえふ, エコケーブル, 600Vポリエチレン絶縁耐燃性ポリエチレンシースケーブル平形, EEF/F]
    use: ポリエチレン絶縁の平形ケーブルで，環境に配慮した屋内配線に用いる。
    look: 灰色の平たい外装に「EM 600V EEF/F」と印字され，黒と白の心線が出ている
    clue: 形はVVFと同じで，シースの「EM」「EEF/F」の表示で見分ける。
    lookAlikes: [pic_vvf_2c, pic_vvr, pic_cv, pic_iv]
  - id: pic_iv
    name: 600Vビニル絶縁電線（IV）
    aliases: [びにるぜつえんでんせん, あいぶい, IV線]
    use: シースのない絶縁電線で，電線管に収める屋内配線や接地線に用いる。
    look: 銅の導体を赤や緑の被覆1層だけで覆った，単線とより線
    clue: 導体を覆うのは絶縁体の1層だけで，シース（外装）がない。
    lookAlikes: [pic_vvf_2c, pic_vvr, pic_cv, pic_cvt]

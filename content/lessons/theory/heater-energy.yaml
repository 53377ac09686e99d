needs: [ohm-power-formulas]
keywords: [でんりょくりょう, はつねつりょう, ねつりょう, でんねつき, じゅーる, きろわっとじ, ひーたー]
note:
  rule: |
    電力と，それを使った時間との積を**電力量**という。電熱器では，電力量がすべて熱になる。
    1 W を 1 秒使ったときの熱量が 1 J（ジュール）。k（キロ）は 1 000 倍を表す。
    **熱量 Q［kJ］= 電力［kW］×時間［秒］**
    **電力量 W［kW・h］= 電力［kW］×時間［h］**
    電力が示されていなければ，先に VI，I²R 又は V²÷R で求める。
    電力量から電流や電圧を求めるときは，時間で割って電力に戻す。
  tables: [one_kilowatt_over_time]
  why: kJ と kW・h（キロワット時）は，同じエネルギーを別の単位で測ったものである。1 時間（1 h）は 3 600 秒なので，1 kW・h = 3 600 kJ になる。
  example:
    template: heater-heat
    givens: { rating: power, asked: heat, watts: 600, minutes: 40 }
  trap: 1 時間 30 分は，1.3 時間ではなく 1.5 時間（5 400 秒）である。答えの単位を見て，秒と時間のどちらに直すかを決める。
  source: ジュールの法則

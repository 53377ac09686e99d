skill: feeder-tap-rule
template: tap-longest
givens: { feederA: 75, size: 5.5mm2 }
position: ハ

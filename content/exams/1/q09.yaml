skill: feeder-tap-rule
template: tap-least-ampacity
givens: { feederA: 200, lengthM: 7 }
position: イ

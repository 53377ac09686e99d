skill: insulation-temperature
template: temperature-extreme
givens: { end: highest, codes: [VVF, EM-EEF, HIV, CV] }
position: ニ

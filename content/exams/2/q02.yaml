skill: resistivity-formula
template: resistivity-rearranged
givens: { asked: length, by: diameter, units: mixed }
position: イ

skill: open-neutral-voltage
template: open-neutral-by-rating
givens: { loadsW: [2000, 500], load: B }
position: ニ

function splitList(text: string): string[] {
  return text.trim().split(/,\s*/);
}

export const SAMPLE_TAGS = splitList(`
  rainy bus, sunny bench, late train, quiet desk, film night, park walk, warm kitchen, long call,
  book club, corner shop, garden steps, slow morning, market stall, piano lesson, ferry deck,
  night bus, Café noir, first snow, picnic rug, busy desk, tea break, open window, library nook,
  road trip, soft sofa, harbour wall, board games, Sunday paper, autumn leaves, candle light
`);

export const FIRST_WORDS = splitList(`
  rainy, sunny, late, quiet, warm, long, slow, busy, soft, windy, foggy, early, empty, crowded,
  bright, chilly, cosy, noisy, sleepy, golden, snowy, little, old, new, hidden, shady, breezy,
  misty, lazy, tidy, dusty, green, blue, frosty, humid, gentle, narrow, wide, distant, local
`);

export const SECOND_WORDS = splitList(`
  bus, bench, train, desk, kitchen, walk, shop, garden, market, ferry, café, window, library,
  sofa, harbour, office, cinema, station, beach, balcony, tram, park, hallway, meeting, lecture,
  picnic, bridge, river, museum, airport, bakery, studio, porch, attic, meadow, forest, queue,
  taxi, concert, party, lunch, stairs, rooftop, square, lane, pier, gallery, campus, cabin, lake
`);

export const SAMPLE_VOWS = [
  'Savour it slowly',
  'Tea first, then decide',
  'Share one with a friend',
  'Notice the first bite',
  'A walk before the sweet shop',
];

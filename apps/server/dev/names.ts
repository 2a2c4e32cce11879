export const GIVEN =
  'Amara Ben Chloé Dmitri Elena Farid Grace Hiro Ingrid Jamal Katarzyna Luis Mei Nikos Olivia Priya Quentin Rosa Søren Tariq Uma Víctor Wanjiru Xavier Yasmin Zoë Anil Bridget Carlos Deepa Émile Fatima George Hannah Ibrahim Julia Kwame'.split(
    ' ',
  );
export const FAMILY =
  "Smith García Chen Patel Müller Okafor Nguyen Kowalski Haddad Silva O'Brien Tanaka Johansson Rossi Kim Dubois Novák Mensah Ivanova Cohen Papadopoulos Yılmaz Singh Andersen Martínez Wójcik Abara Fischer MacLeod Rahman Costa".split(
    ' ',
  );

/** A believable name for each number. The lists' lengths share no factor, so names repeat only after a thousand. */
export const nameOf = (index: number) =>
  `${GIVEN[index % GIVEN.length]} ${FAMILY[(index * 7) % FAMILY.length]}`;

/** Names that break careless layouts. */
export const HARD_NAMES = [
  'Maria de los Ángeles Wolfeschlegelsteinhausen-Featherstonehaugh',
  '王秀英',
  'ليلى عبد الرحمن',
  'अनन्या शर्मा',
  'Ελένη Παπαδάκη',
];

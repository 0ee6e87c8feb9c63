/**
 * What each way of matching adds to a space's cost; the lowest total is listed first. The steps are
 * wide, so that a few words matched one way still beat one word matched the next way.
 */
export const COST = {
  exact: 0,
  /** The query is a whole name, code or alias, but spaced, grouped, spelt or ordered differently. */
  respaced: 1,
  regrouped: 2,
  respelt: 3,
  reordered: 4,
  /** Words were joined, or read as a floor or a building. */
  reread: 5,
  missingFiller: 8,
  /** The space's text has more words than the query. */
  notWhole: 32,
  prefix: 2 ** 6,
  unpaddedPrefix: 2 ** 7,
  runTogether: 2 ** 8,
  synonym: 2 ** 9,
  everydayWord: 2 ** 10,
  part: 2 ** 13,
  slip: 2 ** 16,
  notAccessible: 2 ** 19,
} as const;

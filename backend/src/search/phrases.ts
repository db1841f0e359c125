// Phrases around a name that are not part of it. The patterns match normalised words.

const PROXIMITY =
  /^(nearest|closest) | (nearby|(near|around|(close|closest|nearest) to) (me|here))$/g;
const COUNTRY_SUFFIX = / (united kingdom|great britain)$/;
const TOWN_CENTRE =
  /^((town|city) cent(re|er)( of)?|cent(re|er) of) | (town|city|village) cent(re|er)$/;

/** Removes "near me", which `near` already expresses, and the country of a pasted address. */
export function removeRedundantPhrases(words: string[]): string[] {
  const text = words.join(' ').replace(COUNTRY_SUFFIX, '').replace(PROXIMITY, '');
  return text ? text.split(' ') : [];
}

/** Returns the settlement's words in "oakham town centre", or null for any other query. */
export function parseTownCentre(words: string[]): string[] | null {
  const text = words.join(' ');
  return TOWN_CENTRE.test(text) ? text.replace(TOWN_CENTRE, '').split(' ') : null;
}

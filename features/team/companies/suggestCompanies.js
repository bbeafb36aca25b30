import { folded } from '#rules/text';

const MOST_SHOWN = 4;

const keyOf = (company) => folded(company).replace(/[\s.,'&-]/g, '');

/** The known companies that the typed text may mean: those that start with it first, then in the order given. */
export function suggestCompanies(companies, typed) {
  if (companies.includes(typed.trim())) return [];
  const wanted = keyOf(typed);
  const keyed = companies.map((company) => ({ company, key: keyOf(company) }));
  // "Apex Mechanical Inc" also offers the "Apex Mechanical" that it starts with.
  const starting = keyed.filter(({ key }) => key.startsWith(wanted) || wanted.startsWith(key));
  const containing = keyed.filter(({ key }) => key.includes(wanted));
  return [...new Set([...starting, ...containing])].slice(0, MOST_SHOWN).map(({ company }) => company);
}

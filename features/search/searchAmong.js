import { folded } from '#rules/text';

const FIELDS = ['title', 'company', 'load_description', 'mix_design', 'notes'];

/** What `search_requests` would find among these requests, which are in order of start. */
export function searchAmong(requests, query) {
  const number = Number(/^#? ?(\d{1,9})$/.exec(query)?.[1]);
  const wanted = folded(query).split(/\s+/);
  function holdsEveryWord(request) {
    const words = folded(FIELDS.map((field) => request[field] ?? '').join(' '));
    return wanted.every((word) => words.includes(word));
  }
  return [
    ...requests.filter((request) => request.number === number),
    ...requests.filter((request) => request.number !== number && holdsEveryWord(request)).reverse(),
  ];
}

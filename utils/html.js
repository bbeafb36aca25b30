class Markup extends String {}

function markupOf(value) {
  if (value instanceof Markup) return value;
  if (Array.isArray(value)) return value.map(markupOf).join('');
  if (value == null || value === false) return '';
  return String(value).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

/** A template tag for pages to print. Whatever is put into it stays text, unless it came from this tag too. */
export const html = (parts, ...values) =>
  new Markup(parts.reduce((page, part, index) => page + markupOf(values[index - 1]) + part));

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
export const ZIP_TYPE = 'application/zip';

const LONGEST_NAME = 50;

/** Typed text as part of a file's name, which every system accepts and which names no other folder. */
export function safeName(text) {
  const words = [...text].map((letter) => (letter < ' ' || '\\/:*?"<>|#%[]{}^`'.includes(letter) ? ' ' : letter));
  return words
    .slice(0, LONGEST_NAME)
    .join('')
    .replace(/[\s.]{2,}/g, ' ')
    .replace(/^[\s.]+|[\s.]+$/g, '');
}

import { MINUTE } from '#rules/time';

/** In a browser, sharing a file is downloading it. */
export async function shareFile({ name, mimeType, content }) {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}

import { pause } from './pause';

let frame;

/** A browser names a saved PDF after the tab, not after the frame that it prints. */
async function printAs(name, view) {
  // During the frame's load event, print() would put off its work and return at once.
  await pause(0);
  const { title } = document;
  document.title = name;
  view.print();
  document.title = title;
}

/** In a browser expo-print would print the app itself, so the page goes into a frame of its own. */
export function printPaper({ name, page }) {
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), { srcdoc: page, name: 'paper', title: 'Page to print' });
  frame.sandbox = 'allow-modals allow-same-origin';
  frame.style = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  return new Promise((resolve) => {
    frame.onload = ({ target }) => resolve(printAs(name, target.contentWindow));
    document.body.append(frame);
  });
}

/** A browser's print window is also its way to a PDF. */
export const sharePaperAsPdf = printPaper;

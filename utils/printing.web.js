let frame;

/** In a browser expo-print would print the app itself, so the page goes into a frame of its own. */
export function printPaper(html) {
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), { srcdoc: html, name: 'paper', title: 'Page to print' });
  frame.sandbox = 'allow-modals allow-same-origin';
  frame.style = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  return new Promise((resolve) => {
    frame.onload = ({ target }) => resolve(target.contentWindow.print());
    document.body.append(frame);
  });
}

/** A browser's print window is also its way to a PDF. */
export const sharePaperAsPdf = printPaper;

import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareFile } from './shareFile';

// iOS takes its margins from here, not from the page's own styles.
const margins = { top: 40, right: 40, bottom: 40, left: 40 };

export async function printPaper({ page }) {
  try {
    await printAsync({ html: page, margins });
  } catch (error) {
    // How iOS says that the person closed the print window.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export async function sharePaperAsPdf({ name, page }) {
  // The library makes up its file's name, and whoever gets the file would see that.
  const printed = new File((await printToFileAsync({ html: page, margins })).uri);
  const content = await printed.bytes();
  printed.delete();
  await shareFile({ name: `${name}.pdf`, mimeType: 'application/pdf', content });
}

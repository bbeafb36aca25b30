import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// iOS takes its margins from here, not from the page's own styles.
const margins = { top: 40, right: 40, bottom: 40, left: 40 };

export async function printPaper(html) {
  try {
    await printAsync({ html, margins });
  } catch (error) {
    // How iOS says that the person closed the print window.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export async function sharePaperAsPdf(html) {
  const { uri } = await printToFileAsync({ html, margins });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** Creates a file and opens the system's share dialog. Each promise also resolves if the user cancels the dialog. */
export interface DocumentExporter {
  /** Prints `html` on A4 in landscape. */
  sharePdf(fileName: string, html: string): Promise<void>;
  shareCsv(fileName: string, content: string): Promise<void>;
}

/** In points. Android takes its margins from the document's `@page` rule instead. */
const A4_LANDSCAPE = { width: 842, height: 595, margins: { top: 34, right: 34, bottom: 34, left: 34 } };

// The files stay in the cache directory, because an Android app may read one after the dialog has closed.
export const nativeDocumentExporter: DocumentExporter = {
  async sharePdf(fileName, html) {
    const printed = await printToFileAsync({ html, ...A4_LANDSCAPE });
    // The printed file has a random name, which the recipient would see.
    const file = new File(Paths.cache, fileName);
    await new File(printed.uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: fileName });
  },

  async shareCsv(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    // As bytes, so that no native string conversion can drop the byte order mark.
    file.write(new TextEncoder().encode(content));
    await shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
      dialogTitle: fileName,
    });
  },
};

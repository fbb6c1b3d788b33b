import type { DocumentExporter } from '../../app/services/documentExporter';

function downloadFile(fileName: string, content: string, mimeType: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
}

/** Downloads each file. A browser page cannot write a PDF, so it downloads the HTML that a phone would print. */
export const browserDocumentExporter: DocumentExporter = {
  sharePdf: async (fileName, html) => downloadFile(`${fileName}.html`, html, 'text/html'),
  shareCsv: async (fileName, content) => downloadFile(fileName, content, 'text/csv'),
};

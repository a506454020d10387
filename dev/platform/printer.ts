import type { PrinterAdapter } from '@/platform/printer';

/** A page cannot write a PDF, so the file is the HTML that the phone would print. */
export function createBrowserPrinterAdapter(): PrinterAdapter {
  return {
    async createPdf(html, title) {
      const mime = 'text/html';
      return { uri: URL.createObjectURL(new Blob([html], { type: mime })), name: `${title}.html`, mime };
    },
  };
}

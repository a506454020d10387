import { printToFileAsync } from 'expo-print';

import type { NamedFile } from './transfer';

export interface PrinterAdapter {
  /** Lays out `html` on A4 pages. Images must be data URIs: iOS loads no local file while printing. */
  createPdf(html: string, title: string): Promise<NamedFile>;
}

const A4_SIZE_POINTS = { width: 595, height: 842 };

// iOS takes its margins from this option, and Android from the document's `@page` rule.
const MARGIN_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };

export function createPrinterAdapter(): PrinterAdapter {
  return {
    async createPdf(html, title) {
      const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, margins: MARGIN_POINTS });
      return { uri, name: `${title}.pdf`, mime: 'application/pdf' };
    },
  };
}

import { Platform } from 'react-native';

import files, { fileUri } from './files';
import { pdfPage } from './pdfPage';

/** What a PdfFrame shows. iOS shows a PDF file by itself. Android's WebView and a browser's frame get pdf.js. */
export const loadPdfSource = async (path) =>
    Platform.OS === 'ios' ? { uri: fileUri(path) } : { html: pdfPage(await files.read(path)) };

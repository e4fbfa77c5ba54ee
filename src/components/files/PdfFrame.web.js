import { useEffect } from 'react';

import files from './files';
import { PDF_FAILED, pdfPage } from './pdfPage';

export const loadPdf = async (path) => ({ html: pdfPage(await files.read(path)) });

export function PdfFrame({ source, onError }) {
    useEffect(() => {
        const listener = ({ data }) => data === PDF_FAILED && onError();
        window.addEventListener('message', listener);
        return () => window.removeEventListener('message', listener);
    }, [onError]);

    return <iframe title="Report" sandbox="allow-scripts" srcDoc={source.html} style={{ border: 0, flex: 1 }} />;
}

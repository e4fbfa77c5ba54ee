import { useEffect } from 'react';

import { PDF_FAILED } from '../../device/pdfPage';

export default function PdfFrame({ source, onError }) {
    useEffect(() => {
        const listener = ({ data }) => data === PDF_FAILED && onError();
        window.addEventListener('message', listener);
        return () => window.removeEventListener('message', listener);
    }, [onError]);

    return <iframe title="Report" sandbox="allow-scripts" srcDoc={source.html} style={{ border: 0, flex: 1 }} />;
}

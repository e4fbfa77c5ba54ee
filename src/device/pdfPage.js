import { Buffer } from 'buffer';

import { palette } from '../styles/palette';

const POLICY = "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:";

export const PDF_FAILED = 'pdf-failed';

// Text, not a function: Hermes keeps no source to print.
const DRAW = `
const report = (message) => (window.ReactNativeWebView ? ReactNativeWebView.postMessage(message) : parent.postMessage(message, '*'));
try {
    const data = Uint8Array.from(atob(document.body.dataset.pdf), (letter) => letter.charCodeAt(0));
    const pdf = await pdfjsLib.getDocument({ data, isEvalSupported: false }).promise;
    for (let number = 1; number <= pdf.numPages; number++) {
        const page = await pdf.getPage(number);
        const pixels = Math.min(1600, 2 * devicePixelRatio * Math.max(300, Math.min(900, innerWidth - 20)));
        const viewport = page.getViewport({ scale: pixels / page.view[2] });
        const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
        await page.render({ canvasContext: canvas.getContext('2d'), viewport, intent: 'print' }).promise;
        const { items } = await page.getTextContent();
        canvas.setAttribute('role', 'img');
        canvas.setAttribute('aria-label', 'Page ' + number + ': ' + items.map((item) => item.str).join(' '));
        document.body.append(canvas);
    }
} catch {
    report('${PDF_FAILED}');
}`;

/** A page that draws a PDF with pdf.js. It holds everything inline, and is not allowed to make a request. */
export function pdfPage(bytes) {
    // Required here so that its two megabytes are loaded only when a PDF is opened.
    const scripts = [...require('../../generated/pdfjs.json'), DRAW];
    return `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>body { margin: 10px; background: ${palette.grey} } canvas { display: block; width: 100%; max-width: 900px; margin: 10px auto }</style>
</head><body data-pdf="${Buffer.from(bytes).toString('base64')}">
${scripts.map((script) => `<script type="module">${script}</script>`).join('\n')}
</body></html>`;
}

// Turns pdf.js into text that the app can put inline in its viewer's page. Runs after every install.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

// With the worker's code loaded first, pdf.js runs it on the page and asks for no file.
const scripts = ['pdf.worker.min.mjs', 'pdf.min.mjs'].map((name) =>
    readFileSync(resolve(`pdfjs-dist/legacy/build/${name}`), 'utf8').replace(/<(\/script|!--)/gi, '\\x3C$1'),
);

mkdirSync('generated', { recursive: true });
writeFileSync('generated/pdfjs.json', JSON.stringify(scripts));

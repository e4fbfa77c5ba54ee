import { clip } from '../utilities/text';

/** The kit's files, in the order they are listed. The ZIP holds all the others. */
export const KIT_FILES = {
    stl: { suffix: '.stl', label: 'Model STL', mimeType: 'model/stl' },
    coupon: { suffix: '-coupon.stl', label: 'Coupon STL', mimeType: 'model/stl' },
    pdf: { suffix: '-report.pdf', label: 'Report PDF', mimeType: 'application/pdf' },
    png: { suffix: '-adjusted.png', label: 'Adjusted photo', mimeType: 'image/png' },
    json: { suffix: '-settings.json', label: 'Settings record', mimeType: 'application/json' },
    notes: { suffix: '-notes.txt', label: 'Print notes', mimeType: 'text/plain' },
    zip: { suffix: '-kit.zip', label: 'Complete kit', mimeType: 'application/zip' },
};

// At four bytes each, this many characters and the longest suffix stay within a file system's 255 bytes.
const LONGEST_STEM = 60;
const WINDOWS_DEVICES = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** Letters and digits of any script stay. Anything else could be a path, or break a URI or a desktop unzipper. */
export function safeStem(name) {
    const words = name.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}_]*/gu) ?? ['lithophane'];
    const stem = clip(words.join('-'), LONGEST_STEM);
    return WINDOWS_DEVICES.test(stem) ? `${stem}-lithophane` : stem;
}

export const kitFileName = (projectName, kind) => safeStem(projectName) + KIT_FILES[kind].suffix;

export const baseName = (path) => path.slice(path.lastIndexOf('/') + 1);

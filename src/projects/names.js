// Names for new projects, which can be told from those that are `taken`.
import { clip, oneLine } from '../utilities/text';
import { NAME_LENGTH } from './record';

/** The stem with its ending, then with " 2" after that, and so on. A long stem gives way to the ending. */
function firstFree(stem, ending, taken) {
    for (let number = 1; ; number++) {
        const tail = number === 1 ? ending : `${ending} ${number}`;
        const candidate = clip(stem, NAME_LENGTH - tail.length).trimEnd() + tail;
        if (!taken.includes(candidate)) return candidate;
    }
}

/** "Lake", then "Lake 2". */
export const importName = (name, taken) => firstFree(oneLine(name) || 'Lithophane', '', taken);

/** "Lake copy", then "Lake copy 2". */
export const copyName = (name, taken) => firstFree(name.replace(/ copy( \d+)?$/, ''), ' copy', taken);

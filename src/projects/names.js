import { clip } from '../utilities/text';
import { NAME_LENGTH } from './record';

/** "Lake copy", then "Lake copy 2": the first that is not `taken`. A long name gives way to the ending. */
export function copyName(name, taken) {
    const stem = name.replace(/ copy( \d+)?$/, '');
    for (let number = 1; ; number++) {
        const ending = number === 1 ? ' copy' : ` copy ${number}`;
        const candidate = clip(stem, NAME_LENGTH - ending.length).trimEnd() + ending;
        if (!taken.includes(candidate)) return candidate;
    }
}

import { stlChunks } from '../../src/engine/stl';
import { readStl } from './stl';

/** A mesh as the app writes it, read back. */
export const stlOf = (mesh) => readStl(Buffer.concat(Array.from(stlChunks(mesh), (chunk) => Buffer.from(chunk))));

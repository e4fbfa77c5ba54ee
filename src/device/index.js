import { randomUUID } from 'expo-crypto';

import files from './files';
import pdf from './pdf';
import storage from './storage';
import { createLocks } from './locks';

/** What the project store needs from the device. */
const device = { storage, files, pdf, locks: createLocks(), newId: randomUUID };

export default device;

import { selectionAsync } from 'expo-haptics';

import { logHidden } from '../utilities/errors';

/** A light tick. A device that cannot give one is no failure. */
export const selectionHaptic = () => selectionAsync().catch(logHidden);

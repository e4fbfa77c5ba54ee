import { selectionAsync } from 'expo-haptics';

/** A light tick. A device that cannot give one is no failure. */
export const selectionHaptic = () => selectionAsync().catch(() => {});

import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';

import device from '../../device';
import { askBeforeUnload } from '../../device/unloading';
import { createProjectStore } from '../../projects/projectStore';

const StoreContext = createContext(null);

export default function ProjectsProvider({ children }) {
    const [store] = useState(() => createProjectStore(device));
    useEffect(() => store.watch(), [store]);
    useEffect(() => askBeforeUnload(store.hasUnsavedEdits), [store]);
    return <StoreContext value={store}>{children}</StoreContext>;
}

export const useStore = () => useContext(StoreContext);

const ignoreChanges = () => () => {};

/** A part of the store's snapshot. A screen that is behind another catches up when it returns, not at each change. */
export function useProjects(select) {
    const store = useStore();
    return useSyncExternalStore(useIsFocused() ? store.subscribe : ignoreChanges, () => select(store.snapshot()));
}

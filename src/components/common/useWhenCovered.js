import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onCovered` when another screen comes in front, as a browser's Forward can do at any time. */
export default function useWhenCovered(onCovered) {
    const navigation = useNavigation();
    const covered = useEffectEvent(onCovered);
    useEffect(() => navigation.addListener('blur', () => covered()), [navigation]);
}

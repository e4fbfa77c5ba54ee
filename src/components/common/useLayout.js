import { useWindowDimensions } from 'react-native';

export default function useLayout() {
    const { width, height } = useWindowDimensions();
    return { isTablet: Math.min(width, height) >= 600, isWide: width > height };
}

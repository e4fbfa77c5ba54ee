import { useWindowDimensions } from 'react-native';

/** `isSideways` is a phone that is wider than it is high. */
export default function useLayout() {
    const { width, height } = useWindowDimensions();
    const isTablet = Math.min(width, height) >= 600;
    return { isTablet, isWide: width > height, isSideways: width > height && !isTablet };
}

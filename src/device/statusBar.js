import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

/**
 * The navigator's option for a light status bar. An iOS build asks the screen in front for that, and not StatusBar.
 * Expo Go does follow StatusBar, and logs an error for this option.
 */
export const statusBarStyle = () => (Platform.OS === 'ios' && !isRunningInExpoGo() ? 'light' : undefined);

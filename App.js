import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import TapShield from './src/components/common/TapShield';
import ProjectsProvider from './src/components/projects/ProjectsProvider';
import withProject from './src/components/projects/withProject';
import linking from './src/device/linking';
import { statusBarStyle } from './src/device/statusBar';
import About from './src/screens/About';
import Crashed from './src/screens/Crashed';
import Details from './src/screens/Details';
import Editor from './src/screens/Editor';
import Files from './src/screens/Files';
import Inspector from './src/screens/Inspector';
import Projects from './src/screens/Projects';
import Report from './src/screens/Report';

const Stack = createNativeStackNavigator();

const SCREENS = {
    Projects,
    Editor: withProject(Editor),
    Inspector: withProject(Inspector),
    Files: withProject(Files),
    Report: withProject(Report),
    Details: withProject(Details),
    About,
};

export default function App() {
    const [fontsAreIn, fontError] = useFonts({ DMSans_400Regular, DMSans_700Bold });
    if (!fontsAreIn && !fontError) return null;

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <ProjectsProvider>
                    <ErrorBoundary FallbackComponent={Crashed}>
                        <NavigationContainer linking={linking} documentTitle={{ enabled: false }}>
                            <StatusBar style="light" />
                            <Stack.Navigator
                                screenOptions={{
                                    headerShown: false,
                                    fullScreenGestureEnabled: false,
                                    statusBarStyle: statusBarStyle(),
                                }}
                            >
                                {Object.entries(SCREENS).map(([name, screen]) => (
                                    <Stack.Screen key={name} name={name} component={screen} />
                                ))}
                            </Stack.Navigator>
                        </NavigationContainer>
                    </ErrorBoundary>
                </ProjectsProvider>
                <TapShield />
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

import 'react-native-gesture-handler/jestSetup';

import fs from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { disk } from './mocks/fileSystem';
import { resetSystem } from './mocks/system';

jest.mock('expo-file-system', () => require('./mocks/fileSystem'));
jest.mock('expo-image-manipulator', () => require('./mocks/manipulator'));
jest.mock('expo-image-picker', () => ({
    requestMediaLibraryPermissionsAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));
jest.mock('expo-gl', () => ({ GLView: 'GLView' }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
    resetSystem();
    await AsyncStorage.clear();
});

afterAll(() => fs.rmSync(disk.root, { recursive: true, force: true }));

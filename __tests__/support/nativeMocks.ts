// Replaces the native side of third-party libraries. None of the project's modules is mocked.
import { NativeModules } from 'react-native';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock')
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, unlink: async () => undefined },
}));

// Jest performs no layout, so FlashList gets fixed measurements.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// Android's picker dialogs. A test makes one resolve with the library's `mockAndroidDialogDateChange`.
const PICKER_MODULE_NAMES = [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
];
for (const name of PICKER_MODULE_NAMES) {
  NativeModules[name] = { open: jest.fn(), dismiss: jest.fn() };
}

// Jest's CommonJS transform keeps the worklets plugin from recognizing a gesture's callbacks.
const { error: logError } = console;
console.error = (message, ...parameters) => {
  if (!String(message).includes('callbacks in the gesture are worklets')) {
    logError(message, ...parameters);
  }
};

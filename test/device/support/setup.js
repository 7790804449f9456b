import {
  createSandbox,
  deleteSandbox,
  nativeFileSystem,
} from './nativeFileSystem';
import { documentStorage, pdfPageRenderer } from './nativeModules';

jest.mock('expo-image', () => ({
  Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() },
}));

// Only the native halves are replaced, so the libraries' JavaScript runs.
const NATIVE_MODULES = {
  FileSystem: nativeFileSystem,
  DocumentStorage: documentStorage,
  PdfPageRenderer: pdfPageRenderer,
};
const modulesCore = jest.requireMock('expo-modules-core');
const { requireNativeModule } = modulesCore;
jest
  .spyOn(modulesCore, 'requireNativeModule')
  .mockImplementation(
    (name) => NATIVE_MODULES[name] ?? requireNativeModule(name),
  );

beforeEach(createSandbox);

afterEach(() => {
  deleteSandbox();
  jest.clearAllMocks();
});

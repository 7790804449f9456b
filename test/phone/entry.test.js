import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { tapButtons } from './interactions';

const mockEvaluatedModules = [];

function mockTrackEvaluation(moduleName) {
  mockEvaluatedModules.push(moduleName);
  return jest.requireActual(moduleName);
}

jest.mock('pdf-lib/cjs', () => mockTrackEvaluation('pdf-lib/cjs'));
jest.mock('exifreader', () => mockTrackEvaluation('exifreader'));
jest.mock('franc-min', () => mockTrackEvaluation('franc-min'));
jest.mock('expo-mlkit-ocr', () => mockTrackEvaluation('expo-mlkit-ocr'));
jest.mock('@/reading/domain/text-recognition/recognizeImage', () =>
  mockTrackEvaluation('@/reading/domain/text-recognition/recognizeImage'),
);

let RootComponent;

beforeAll(() => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  RootComponent = getRootComponent();
});

test('the phone entry shows Home without evaluating PDF, EXIF or OCR code', async () => {
  await render(<RootComponent />);

  expect(await screen.findByText('No recent jobs')).toBeOnTheScreen();
  expect(mockEvaluatedModules).toEqual([]);
});

test.each([
  'Batch Rename',
  'Scanner',
  'OCR',
  'Image to PDF',
  'PDF to Image',
  'Organize PDF',
  'Utilities',
  'Settings',
])('%s opens from Home', async (name) => {
  await render(<RootComponent />);
  await tapButtons(name);

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

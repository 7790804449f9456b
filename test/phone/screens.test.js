// Behavior that the browser preview cannot reach.
import { fireEvent, render, screen } from '@testing-library/react-native';
import sharp from 'sharp';

import { tapButtons } from './interactions';
import { App } from '../../App';
import { createFakeServices, FIXED_BITMAP } from '../fakes/fakeServices';

let services;

beforeEach(() => {
  services = createFakeServices();
});

function stubPicker(methodName, names, bytes) {
  services.filePicker[methodName] = async () =>
    names.map((name) => services.addSourceFile(name, bytes));
}

async function selectGalleryPhotos(names, bytes) {
  stubPicker('pickGalleryImages', names, bytes);
  await render(<App services={services} />);
  await tapButtons('Batch Rename', 'Choose photos');
}

describe('a location that Android redacted', () => {
  const LATITUDE = Buffer.from(new Uint32Array([38, 1, 43, 1, 7, 1]).buffer);
  let original;

  beforeEach(async () => {
    const gpsTags = {
      GPSLatitude: '38/1 43/1 7/1',
      GPSLongitude: '38/1 43/1 7/1',
    };
    original = await sharp(FIXED_BITMAP).withExif({ IFD3: gpsTags }).toBuffer();
    const redacted = Buffer.from(original).fill(
      0,
      original.indexOf(LATITUDE),
      original.lastIndexOf(LATITUDE) + LATITUDE.length,
    );
    services.filePicker.behavior.redactsLocation = true;
    stubPicker('pickDocuments', ['Tram.jpg'], original);
    await selectGalleryPhotos(['Tram.jpg'], redacted);
  });

  test('is restored by "Keep location"', async () => {
    await tapButtons('Keep location');
    await screen.findByText(/has location/);
    await tapButtons('Next', 'Preview all', 'Save copies', 'Done');

    expect([...services.entries]).toEqual([['Image_001.jpg', original]]);
  });

  test('does not block saving when the permission is declined', async () => {
    services.filePicker.requestMediaLocationPermission = async () => false;
    await tapButtons('Keep location', 'Next', 'Preview all', 'Save copies');

    expect(await screen.findByText('1 file saved')).toBeOnTheScreen();
  });
});

test('a rule that needs a hidden name leads to "Browse files"', async () => {
  services.filePicker.behavior.hidesGalleryNames = true;
  stubPicker('pickDocuments', ['Old Tram.jpg']);
  await selectGalleryPhotos(['1000000033.jpg']);
  await tapButtons('Next', 'Load preset', 'Web-safe names', 'Browse files');

  expect(await screen.findByText('old-tram.jpg')).toBeOnTheScreen();
});

test('the selection says that HEIC photos arrive as JPEG where the system converts them', async () => {
  services.filePicker.behavior.convertsHeicToJpeg = true;
  await selectGalleryPhotos(['a.jpg']);

  expect(
    await screen.findByText(/^HEIC photos .* arrive as the JPEG/),
  ).toBeOnTheScreen();
});

test('a failed pick keeps the selection', async () => {
  services.filePicker.pickDocuments = () =>
    Promise.reject(new Error('Download failed'));
  await selectGalleryPhotos(['a.jpg']);
  await screen.findByText('a.jpg');
  await tapButtons('Browse files');

  expect(await screen.findByText(/Download failed/)).toBeOnTheScreen();
  expect(screen.getByText('a.jpg')).toBeOnTheScreen();
});

test('an accessibility action reorders a row', async () => {
  await selectGalleryPhotos(['a.jpg', 'b.jpeg']);
  await tapButtons('Next', 'Preview all');
  const handle = await screen.findByRole('button', { name: 'Reorder b.jpeg' });
  await fireEvent(handle, 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  expect(await screen.findByText('Image_001.jpeg')).toBeOnTheScreen();
});

test('a screen that crashes offers a way back to Home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  services.appFiles.listNames = () =>
    Promise.reject(new Error('listing failed'));
  await render(<App services={services} />);
  await tapButtons('Scanner', 'Back to Home');

  expect(await screen.findByText('No recent jobs')).toBeOnTheScreen();
});

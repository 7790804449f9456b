import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as RepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { PermissionsAndroid, Platform } from 'react-native';

import type {
  FilePicker,
  PickedFile,
  PickerBehavior,
  PickOptions,
} from '@/services/types';

import { withProviderErrors } from './providerErrors';

const LOCATION_REDACTION_API_LEVEL = 29;
const DOCUMENT_MIME_TYPES = { image: 'image/*', pdf: 'application/pdf' };

function getBehavior(): PickerBehavior {
  return {
    hidesGalleryNames: Platform.OS === 'android',
    redactsLocation:
      Platform.OS === 'android' &&
      Platform.Version >= LOCATION_REDACTION_API_LEVEL,
    convertsHeicToJpeg: Platform.OS === 'ios',
  };
}

function getGalleryName({ fileName }: ImagePickerAsset): string | null {
  if (!fileName) return null;
  // iOS reports a base name only, and exports every JPEG as ".jpeg".
  return Platform.OS === 'ios'
    ? fileName.replace(/\.jpeg$/i, '.jpg')
    : fileName;
}

async function pickGalleryImages({
  allowsMultiple,
}: PickOptions): Promise<PickedFile[]> {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: allowsMultiple,
    orderedSelection: allowsMultiple,
    // Any lower quality re-encodes the file.
    quality: 1,
    preferredAssetRepresentationMode: RepresentationMode.Compatible,
  });
  if (result.canceled) return [];
  return result.assets.map((asset) => ({
    uri: asset.uri,
    name: getGalleryName(asset),
    mimeType: asset.mimeType ?? null,
    sizeBytes: asset.fileSize ?? null,
  }));
}

async function pickDocuments(
  kind: keyof typeof DOCUMENT_MIME_TYPES,
  { allowsMultiple }: PickOptions,
): Promise<PickedFile[]> {
  const result = await getDocumentAsync({
    type: DOCUMENT_MIME_TYPES[kind],
    multiple: allowsMultiple,
    // Android reads in place. iOS purges its own import directory at any time.
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  if (result.canceled) return [];
  return result.assets.map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    mimeType: mimeType ?? null,
    sizeBytes: size ?? null,
  }));
}

async function requestMediaLocationPermission(): Promise<boolean> {
  if (!getBehavior().redactsLocation) return true;
  const status = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.ACCESS_MEDIA_LOCATION,
  );
  return status === PermissionsAndroid.RESULTS.GRANTED;
}

export function createFilePicker(): FilePicker {
  return {
    behavior: getBehavior(),
    pickGalleryImages: withProviderErrors(pickGalleryImages),
    pickDocuments: withProviderErrors(pickDocuments),
    requestMediaLocationPermission,
  };
}

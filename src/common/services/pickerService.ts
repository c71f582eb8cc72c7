import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import { createAttachmentPath, type LocalAttachment } from './attachmentFileService';

/** Together these keep a photo far below the 5 MB limit. */
const MAX_PHOTO_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

export type AttachmentSource = 'camera' | 'library' | 'file';

export interface PickerService {
  /** Resolves with null when the user cancels. A photo is an upright, resized JPEG. */
  pickAttachment(source: AttachmentSource): Promise<LocalAttachment | null>;
  /** Returns the photo that was taken or chosen while Android had ended the app. */
  recoverPhoto(): Promise<LocalAttachment | null>;
}

async function storeAttachment(
  uri: string,
  details: Omit<LocalAttachment, 'uri' | 'sizeBytes'>
): Promise<LocalAttachment> {
  const destination = createAttachmentPath(details.name);
  await new File(uri).move(destination);
  return { ...details, uri: destination.uri, sizeBytes: destination.size };
}

async function convertToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Loading applies the EXIF rotation, so these are the upright dimensions.
  const original = await context.renderAsync();
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(original.width, original.height));
  const resized = await context.resize({ width: Math.ceil(original.width * scale) }).renderAsync();
  const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [original, resized, context].forEach(nativeObject => nativeObject.release());
  return jpeg.uri;
}

async function importPhoto({ assets }: ImagePickerResult): Promise<LocalAttachment | null> {
  const uri = assets?.[0]?.uri;
  if (!uri) return null;
  try {
    const jpegUri = await convertToJpeg(uri);
    return await storeAttachment(jpegUri, {
      kind: 'photo',
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
    });
  } finally {
    // The picker's copy in the cache directory would outlive a sign-out.
    new File(uri).delete();
  }
}

async function pickFile(): Promise<LocalAttachment | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const { uri, name, mimeType = 'application/octet-stream' } = asset;
  return storeAttachment(uri, { kind: 'file', name, mimeType });
}

export const pickerService: PickerService = {
  async pickAttachment(source) {
    if (source === 'file') return pickFile();
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    return importPhoto(await launchPicker({ mediaTypes: 'images' }));
  },

  async recoverPhoto() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? importPhoto(result) : null;
  },
};

import { getDocumentAsync } from 'expo-document-picker';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import { attachmentFileService } from '~common/services/attachmentFileService';
import { pickerService } from '~common/services/pickerService';
import { createLocalAttachment } from '~dev/feedbackFactories';

import { File, fileSizes, Paths } from '../../support/mockFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../../support/mockFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn() } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE = { uri: 'https://mildair.example.com/file', headers: { Authorization: 'Bearer a' } };
const FILE = { kind: 'file', name: 'log.csv', mimeType: 'text/csv', sizeBytes: 10 };

/** The picker reports the sensor's landscape size; the manipulator loads `uprightSize`. */
function mockHeicPhoto(uprightSize = { width: 6048, height: 8064 }) {
  const asset = { uri: 'file:///cache/ImagePicker/photo.heic', width: 8064, height: 6048 };
  const saveAsync = jest.fn(async () => {
    fileSizes.set('file:///cache/ImageManipulator/photo.jpg', 900_000);
    return { uri: 'file:///cache/ImageManipulator/photo.jpg' };
  });
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ ...uprightSize, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  fileSizes.set(asset.uri, 8 * 1024 * 1024);
  ImageManipulator.manipulate.mockReturnValue(context);
  launchCameraAsync.mockResolvedValue({ assets: [asset] });
  getPendingResultAsync.mockResolvedValue({ assets: [asset] });
  return { resize: context.resize, saveAsync };
}

function mockDocument() {
  const uri = `${Paths.cache.uri}/DocumentPicker/1.bin`;
  fileSizes.set(uri, 2048);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: '온도 기록.bin' }] });
}

beforeEach(() => {
  jest.clearAllMocks();
  fileSizes.clear();
});

describe('pickerService', () => {
  it('converts a rotated 8 MB HEIC photo to an upright JPEG of 2048 pixels', async () => {
    const { resize, saveAsync } = mockHeicPhoto();

    const photo = await pickerService.pickAttachment('camera');

    expect(resize).toHaveBeenCalledWith({ width: 1536 });
    expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
    expect(photo).toMatchObject({ kind: 'photo', mimeType: 'image/jpeg', sizeBytes: 900_000 });
  });

  it('does not enlarge a small photo', async () => {
    const { resize } = mockHeicPhoto({ width: 640, height: 480 });

    await pickerService.pickAttachment('camera');

    expect(resize).toHaveBeenCalledWith({ width: 640 });
  });

  it('returns null when the user cancels', async () => {
    launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickerService.pickAttachment('camera')).toBeNull();
  });

  it('recovers the photo that was taken while Android had ended the app', async () => {
    mockHeicPhoto();

    expect(await pickerService.recoverPhoto()).toMatchObject({ kind: 'photo' });
  });

  it("keeps a file's name, and measures a size that the picker omits", async () => {
    mockDocument();

    const file = await pickerService.pickAttachment('file');

    expect(file).toMatchObject({ kind: 'file', name: '온도 기록.bin', sizeBytes: 2048 });
  });
});

describe('attachmentFileService', () => {
  it("describes an upload in React Native's form", async () => {
    const { uri } = createLocalAttachment();
    fileSizes.set(uri, 1);

    const part = await attachmentFileService.createFormPart(createLocalAttachment());

    expect(part).toEqual({ uri, name: 'photo.jpg', type: 'image/jpeg' });
  });

  it('rejects an upload whose file no longer exists', async () => {
    await expect(attachmentFileService.createFormPart(createLocalAttachment())).rejects.toThrow(
      'attachment.uri does not exist'
    );
  });

  it('downloads with the token and shares the local copy', async () => {
    await attachmentFileService.share(SOURCE, FILE);

    const [url, { uri }, options] = File.downloadFileAsync.mock.lastCall;
    expect([url, options]).toEqual([SOURCE.uri, { headers: SOURCE.headers }]);
    expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: 'text/csv' }));
  });

  it('keeps a download inside its directory, whatever its name', async () => {
    await attachmentFileService.share(SOURCE, { ...FILE, name: '../../log.csv' });

    expect(shareAsync.mock.lastCall[0]).toMatch(/^file:\/\/\/cache\/attachments\/[\w-]+\/[^/]+$/);
  });

  it('leaves no picked or downloaded file and no cached image after eraseAll', async () => {
    mockHeicPhoto();
    mockDocument();
    await pickerService.pickAttachment('camera');
    await pickerService.pickAttachment('file');
    await attachmentFileService.share(SOURCE, FILE);

    await attachmentFileService.eraseAll();

    expect([...fileSizes.keys()]).toEqual([]);
    expect(Image.clearMemoryCache).toHaveBeenCalled();
  });
});

import NetInfo from '@react-native-community/netinfo';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { deviceFileStore as files } from '@/services/device/deviceFileStore';
import { createDeviceNetworkMonitor } from '@/services/device/deviceNetworkMonitor';
import { devicePhotoService } from '@/services/device/devicePhotoService';
import { startFakeServer } from '../../server/startFakeServer';

jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn(), launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const BYTES = Uint8Array.of(1, 2, 3);

describe('file store', () => {
  test('creates the parent directories of a written file', async () => {
    await files.writeBytes('written/nested/file.bin', BYTES);

    expect([...(await files.readBytes('written/nested/file.bin'))]).toEqual([1, 2, 3]);
  });

  test('imports a file by the URI that it reports', async () => {
    await files.writeBytes('source.jpg', BYTES);

    await files.importFile(files.getUri('source.jpg'), 'imported/0.jpg');

    expect([...(await files.readBytes('imported/0.jpg'))]).toEqual([1, 2, 3]);
  });

  test('deletes a directory with its files', async () => {
    await files.writeBytes('deleted/file.bin', BYTES);

    await files.deleteDirectory('deleted');

    expect(files.hasFile('deleted/file.bin')).toBe(false);
  });

  test('ignores the deletion of a missing file', async () => {
    await expect(files.deleteFile('missing.bin')).resolves.toBeUndefined();
  });

  test('moves a complete download to its path', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
      destination.write('complete');
      return destination;
    });

    await files.downloadFile('https://backend.test/file', 'downloads/complete.txt', {});

    expect(await files.readText('downloads/complete.txt')).toBe('complete');
  });

  test('leaves no file at the path of an interrupted download', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
      destination.write('trunc');
      throw new Error('Connection reset.');
    });

    await expect(files.downloadFile('https://backend.test/file', 'downloads/cut.txt', {})).rejects.toThrow();

    expect(files.hasFile('downloads/cut.txt')).toBe(false);
  });

  test("creates a part that React Native's FormData sends as a JPEG file", () => {
    const form = new NativeFormData();

    form.append('photos', files.createUploadPart('scans/a/0.jpg'));

    expect(form.getParts()).toMatchObject([
      {
        uri: files.getUri('scans/a/0.jpg'),
        headers: {
          'content-type': 'image/jpeg',
          'content-disposition': expect.stringContaining('filename="0.jpg"'),
        },
      },
    ]);
  });
});

describe('photo service', () => {
  function mockDecodedImage(width, height) {
    const image = {
      width,
      height,
      release: jest.fn(),
      saveAsync: jest.fn(async () => ({ uri: 'file:///result.jpg' })),
    };
    const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
    jest.spyOn(Image, 'loadAsync').mockResolvedValue(image);
    ImageManipulator.manipulate.mockReturnValue(context);
    return { image, context };
  }

  test.each([
    [4032, 3024, { width: 1600 }],
    [3024, 4032, { height: 1600 }],
  ])('resizes the long edge of a %ix%i photo', async (width, height, expectedSize) => {
    const { context } = mockDecodedImage(width, height);

    await devicePhotoService.compressPhoto('file:///photo.heic');

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  test('does not enlarge a small photo', async () => {
    const { context } = mockDecodedImage(800, 600);

    await devicePhotoService.compressPhoto('file:///photo.png');

    expect(context.resize).not.toHaveBeenCalled();
  });

  test('saves a JPEG at 80% quality', async () => {
    const { image } = mockDecodedImage(800, 600);

    await devicePhotoService.compressPhoto('file:///photo.png');

    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  test('returns no photos when the picker is canceled', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await devicePhotoService.pickPhotos(3)).toEqual([]);
  });

  test.each([
    [{ canceled: false, assets: [{ uri: 'file:///camera.jpg' }] }, 'file:///camera.jpg'],
    [{ canceled: true, assets: null }, null],
  ])('maps the camera result %j to %j', async (result, expectedUri) => {
    launchCameraAsync.mockResolvedValue(result);

    expect(await devicePhotoService.takePhoto()).toBe(expectedUri);
  });

  test('enforces the limit on a picker that ignores it', async () => {
    launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }],
    });

    expect(await devicePhotoService.pickPhotos(2)).toEqual(['a', 'b']);
  });
});

describe('network monitor', () => {
  async function getFirstReport(switches, netInfoState) {
    const server = await startFakeServer();
    server.setSwitches(switches);
    NetInfo.addEventListener.mockImplementationOnce((handleState) => {
      handleState(netInfoState);
      return () => {};
    });
    let unsubscribe;
    const isOnline = await new Promise(
      (resolve) => (unsubscribe = createDeviceNetworkMonitor(server.url).subscribe(resolve)),
    );
    unsubscribe();
    await server.close();
    return isOnline;
  }

  test('reports offline when the internet works and the backend does not', async () => {
    expect(await getFirstReport({ offline: true }, { isInternetReachable: true })).toBe(false);
  });

  test('reports online on a local network without internet access', async () => {
    expect(await getFirstReport({}, { isInternetReachable: false })).toBe(true);
  });
});

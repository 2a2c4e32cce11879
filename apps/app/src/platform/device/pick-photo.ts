import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  CameraType,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { PickedFile } from '../api';
import { readFile } from './read-file';

// Load this with `import()`, so that its libraries stay out of the script that Home needs.

const SHAPES = {
  portrait: { maxSide: 1024, isSquare: true, format: SaveFormat.JPEG },
  photo: { maxSide: 2048, isSquare: false, format: SaveFormat.JPEG },
  logo: { maxSide: 1024, isSquare: false, format: SaveFormat.PNG },
};

export type PhotoShape = keyof typeof SHAPES;
export type PhotoSource = 'camera' | 'photos';
export type Picked = PickedFile | 'cancelled' | 'refused';

/** Opens the system's camera or its photo picker. The picker needs no permission: it hands over only what is chosen. */
export async function pickPhoto(source: PhotoSource, shape: PhotoShape): Promise<Picked> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'refused';
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launch({
    mediaTypes: 'images',
    allowsEditing: SHAPES[shape].isSquare,
    aspect: [1, 1],
    cameraType: shape === 'portrait' ? CameraType.front : CameraType.back,
  });
  const [asset] = assets ?? [];
  return asset ? preparePhoto(asset.uri, shape) : 'cancelled';
}

/** Whatever the device can show, HEIC included, leaves it upright, small and in a format that the server takes. */
export async function preparePhoto(uri: string, shape: PhotoShape): Promise<PickedFile> {
  const { maxSide, isSquare, format } = SHAPES[shape];
  const image = ImageManipulator.manipulate(uri);
  // Measured here, since a picker may give the sides of a turned photo the wrong way round.
  const { width, height } = await image.renderAsync();
  const side = isSquare ? Math.min(width, height) : Math.max(width, height);
  const margin = (length: number) => Math.floor((length - side) / 2);
  if (isSquare) image.crop({ originX: margin(width), originY: margin(height), width: side, height: side });
  if (side > maxSide) image.resize(width > height ? { width: maxSide } : { height: maxSide });
  const saved = await (await image.renderAsync()).saveAsync({ format, compress: 0.9 });
  return readFile(saved.uri, `${shape}.${format}`);
}

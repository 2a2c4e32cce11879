import { device as mockDevice } from './device';

// Stand-ins for the native code that the presets leave empty. Each reads and writes `device`.

function mockListen(event, listener) {
  mockDevice.listeners[event].add(listener);
  return () => mockDevice.listeners[event].delete(listener);
}

async function mockPick() {
  const { name, bytes } = mockDevice.nextFile ?? {};
  if (!name) return { canceled: true, assets: null };
  const uri = 'file:///cache/picked';
  mockDevice.files.set(uri, bytes);
  return { canceled: false, assets: [{ uri, name }] };
}

async function mockCameraPermission() {
  const granted = mockDevice.allowsCamera;
  return { granted, canAskAgain: granted, status: granted ? 'granted' : 'denied', expires: 'never' };
}

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => mockDevice.storage.get(key) ?? null,
  getAllKeys: async () => [...mockDevice.storage.keys()],
  setItem: async (key, value) => void mockDevice.storage.set(key, value),
  removeItem: async (key) => void mockDevice.storage.delete(key),
}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockDevice.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockDevice.keychain.set(key, value),
  deleteItemAsync: async (key) => void mockDevice.keychain.delete(key),
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure: () => undefined,
  addEventListener(listener) {
    void Promise.resolve({ isConnected: mockDevice.isOnline }).then(listener);
    return mockListen('network', listener);
  },
}));

jest.mock('react-native', () => {
  const native = jest.requireActual('react-native');
  native.AppState.addEventListener = (_, listener) => ({ remove: mockListen('appState', listener) });
  native.Linking.openSettings = async () => void mockDevice.requests.push('settings');
  return native;
});

jest.mock('expo-crypto', () => {
  const { randomFillSync, randomUUID } = jest.requireActual('node:crypto');
  return { getRandomValues: randomFillSync, randomUUID };
});

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  async openAuthSessionAsync(page) {
    const url = await mockDevice.browse(page);
    if (!url) return { type: 'cancel' };
    // Android also delivers it as an ordinary link.
    if (process.env.EXPO_OS === 'android')
      jest.requireActual('expo-router').router.navigate(url.replace('rollbook:/', ''));
    return { type: 'success', url };
  },
}));

function mockPushPermission() {
  const { allowed } = mockDevice.push;
  return { granted: allowed === true, canAskAgain: allowed !== false };
}

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: async () => null,
  setNotificationHandler: () => undefined,
  dismissAllNotificationsAsync: async () => undefined,
  getPermissionsAsync: async () => mockPushPermission(),
  async requestPermissionsAsync() {
    mockDevice.push.allowed ??= true;
    return mockPushPermission();
  },
  getDevicePushTokenAsync: async () => ({ type: process.env.EXPO_OS, data: mockDevice.push.token }),
  getLastNotificationResponse: () => mockDevice.push.lastTap,
  clearLastNotificationResponse: () => void (mockDevice.push.lastTap = null),
  addNotificationResponseReceivedListener: (listener) => ({ remove: mockListen('pushTap', listener) }),
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: async (type) => void mockDevice.requests.push(`haptic ${type}`),
}));

jest.mock('expo-image', () => ({
  Image: Object.assign((props) => <image-view {...props} />, {
    clearDiskCache: async () => true,
    clearMemoryCache: async () => true,
  }),
}));

jest.mock('expo-video', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  class Player extends EventEmitter {
    currentTime = 0;
    play = () => this.emit('playingChange', { isPlaying: true });
    pause() {}
    addListener(name, listener) {
      this.on(name, listener);
      return { remove: () => this.off(name, listener) };
    }
  }
  return {
    isPictureInPictureSupported: () => true,
    useVideoPlayer: (source) =>
      jest.requireActual('react').useState(() => Object.assign(new Player(), { source }))[0],
    VideoView: (props) => <video-view testID="video" {...props} />,
  };
});

jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  CameraView: (props) => <camera-view testID="camera" {...props} />,
  useCameraPermissions: jest
    .requireActual('expo')
    .createPermissionHook({ getMethod: mockCameraPermission, requestMethod: mockCameraPermission }),
}));

jest.mock('@react-native-community/datetimepicker', () => (props) => (
  <date-picker testID="date picker" {...props} />
));

jest.mock('expo-document-picker', () => ({ getDocumentAsync: mockPick }));

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: mockCameraPermission,
  launchCameraAsync: mockPick,
  launchImageLibraryAsync: mockPick,
}));

// It hands the image back as it came. The browser journeys test the cropping.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: (uri) => ({
      crop: () => undefined,
      renderAsync: async () => ({ width: 480, height: 480, saveAsync: async () => ({ uri }) }),
    }),
  },
}));

jest.mock('expo-file-system', () => {
  const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/');
  class Directory {
    constructor(...parts) {
      this.uri = uriOf(parts);
    }
    create() {}
    delete() {
      for (const uri of mockDevice.files.keys()) if (uri.startsWith(this.uri)) mockDevice.files.delete(uri);
    }
  }
  class File extends Blob {
    constructor(...parts) {
      super([mockDevice.files.get(uriOf(parts)) ?? '']);
      this.uri = uriOf(parts);
    }
    get exists() {
      return mockDevice.files.has(this.uri);
    }
    async copy({ uri }) {
      mockDevice.files.set(uri, mockDevice.files.get(this.uri));
    }
    async move({ uri }) {
      mockDevice.files.set(uri, mockDevice.files.get(this.uri)).delete(this.uri);
      this.uri = uri;
    }
  }
  return { Directory, File, Paths: { cache: 'file:///cache', document: 'file:///documents' } };
});

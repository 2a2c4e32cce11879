import { device as mockDevice } from './device';

// Stand-ins for the native code that the presets leave empty. Each reads and writes `device`.

function mockListen(event, listener) {
  mockDevice.listeners[event].add(listener);
  return () => mockDevice.listeners[event].delete(listener);
}

const mockAsk = async (request) => void mockDevice.requests.push(request);

async function mockPick() {
  if (mockDevice.nextFile instanceof Error) throw mockDevice.nextFile;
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
  multiRemove: async (keys) => keys.forEach((key) => mockDevice.storage.delete(key)),
}));

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const { name, scheme, ...brand } = mockDevice.brand;
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig: { name, scheme, extra: { brand } } },
  };
});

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
  native.Linking.openSettings = () => mockAsk('settings');
  native.Linking.openURL = (url) => mockAsk(`open ${url}`);
  native.BackHandler.exitApp = () => mockAsk('exit');
  // On iOS a share sheet stands on the top window, and closes with it.
  native.Share.share = async ({ message }) =>
    (process.env.EXPO_OS === 'ios' && mockDevice.windows.size > 0) || mockAsk(`share ${message}`);

  const { useEffect, useRef } = jest.requireActual('react');
  function Modal({ visible = true, children, ...props }) {
    const latest = useRef();
    latest.current = props;
    useEffect(() => {
      if (visible) mockDevice.windows.add(latest);
      else if (process.env.EXPO_OS === 'ios') latest.current.onDismiss?.();
      return () => void mockDevice.windows.delete(latest);
    }, [visible]);
    return visible && <native.View testID="window">{children}</native.View>;
  }
  return Object.defineProperty(native, 'Modal', { value: Modal });
});

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  useSafeAreaInsets: () => mockDevice.insets,
}));

jest.mock('expo-crypto', () => {
  const { randomFillSync, randomUUID } = jest.requireActual('node:crypto');
  return { getRandomValues: randomFillSync, randomUUID };
});

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openBrowserAsync: (url) => mockAsk(`browse ${url}`),
  async openAuthSessionAsync(page, linkBack) {
    const url = await mockDevice.browse(page);
    if (!url?.startsWith(linkBack)) return { type: 'cancel' };
    await mockAsk(`return ${url}`);
    // Android also delivers it as an ordinary link.
    if (process.env.EXPO_OS === 'android') mockDevice.listeners.link.forEach((listener) => listener({ url }));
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
  setNotificationHandler: (handler) => void (mockDevice.push.handler = handler),
  unregisterForNotificationsAsync: async () => void (mockDevice.push.token = `token-${Math.random()}`),
  dismissAllNotificationsAsync: async () => undefined,
  getPermissionsAsync: async () => mockPushPermission(),
  async requestPermissionsAsync() {
    mockDevice.push.allowed ??= true;
    return mockPushPermission();
  },
  async getDevicePushTokenAsync() {
    const token = { type: process.env.EXPO_OS, data: mockDevice.push.token };
    mockDevice.listeners.pushToken.forEach((listener) => listener(token));
    return token;
  },
  addPushTokenListener: (listener) => ({ remove: mockListen('pushToken', listener) }),
  getLastNotificationResponse: () => mockDevice.push.lastTap,
  clearLastNotificationResponse: () => void (mockDevice.push.lastTap = null),
  addNotificationResponseReceivedListener: (listener) => ({ remove: mockListen('pushTap', listener) }),
}));

jest.mock('expo-sharing', () => ({ shareAsync: (uri) => mockAsk(`share ${uri}`) }));

jest.mock('expo-intent-launcher', () => ({
  // Without that flag the other app may not read the file.
  startActivityAsync: async (_, { type, data, flags }) => flags === 1 && mockAsk(`view ${type} ${data}`),
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: (type) => mockAsk(`haptic ${type}`),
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

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props) => void (mockDevice.datePicker = props),
  DateTimePickerAndroid: {
    open(props) {
      if (mockDevice.datePicker) throw new Error("Opening the dialog again undoes the user's choice.");
      mockDevice.datePicker = props;
    },
    dismiss: () => void (mockDevice.datePicker = undefined),
  },
}));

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
  const failure = (code) => Object.assign(new Error(code), { code });
  class Directory {
    static async pickDirectoryAsync() {
      await mockAsk('folder');
      if (!mockDevice.nextFolder) throw failure('ERR_PICKER_CANCELLED');
      return new Directory(mockDevice.nextFolder);
    }
    constructor(...parts) {
      this.uri = uriOf(parts);
    }
    create() {}
    delete() {
      for (const uri of mockDevice.files.keys()) if (uri.startsWith(this.uri)) mockDevice.files.delete(uri);
    }
  }
  class File extends Blob {
    static async downloadFileAsync(url, file) {
      const response = await fetch(url);
      if (!response.ok) throw failure('ERR_UNABLE_TO_DOWNLOAD');
      file.write(Buffer.from(await response.arrayBuffer()));
      return file;
    }
    constructor(...parts) {
      super([mockDevice.files.get(uriOf(parts)) ?? '']);
      this.uri = uriOf(parts);
    }
    get exists() {
      return mockDevice.files.has(this.uri);
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get contentUri() {
      return this.uri.replace('file:', 'content:');
    }
    write(content) {
      mockDevice.files.set(this.uri, content);
    }
    delete() {
      mockDevice.files.delete(this.uri);
    }
    rename(name) {
      void this.move({ uri: this.uri.replace(/[^/]+$/, name) });
    }
    async copy(to) {
      const uri = to instanceof Directory ? uriOf([to, this.name]) : to.uri;
      if (mockDevice.files.has(uri)) throw failure('ERR_DESTINATION_ALREADY_EXISTS');
      mockDevice.files.set(uri, mockDevice.files.get(this.uri));
    }
    async move({ uri }) {
      mockDevice.files.set(uri, mockDevice.files.get(this.uri)).delete(this.uri);
      this.uri = uri;
    }
  }
  return { Directory, File, Paths: { cache: 'file:///cache', document: 'file:///documents' } };
});

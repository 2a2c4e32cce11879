import { device, resetDevice } from './device';
import { killProcess } from './runtime';

export { device };
export const { server, anotherServer, openDemo, PASSWORD } = outside;
export const { drawPdf, drawPortrait, browseProvider, linkProvider, learning, paying } = outside;

// These belong to the app that is running, and are replaced by each `launch`.
export let screen, waitFor, within;
let library, user;

process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

async function quit() {
  await library?.cleanupAsync();
  killProcess();
  for (const listeners of Object.values(device.listeners)) listeners.clear();
}

const errors = [];
jest.spyOn(console, 'error').mockImplementation((...parts) => {
  // A real server answers when it will, and not inside `act`.
  if (!String(parts[0]).includes('not wrapped in act')) errors.push(parts);
});

afterEach(async () => {
  await quit();
  resetDevice();
  expect(errors.splice(0)).toEqual([]);
});

/** Starts the app cold at a link, signing in as `person` if given. Called again, it is a restart: only `device` is kept. */
export async function launch(path, person) {
  await quit();
  jest.resetModules();
  library = jest.requireActual('expo-router/testing-library');
  jest.requireMock('expo-linking').addEventListener = (_, listener) => {
    device.listeners.link.add(listener);
    return { remove: () => device.listeners.link.delete(listener) };
  };
  library.configure({ asyncUtilTimeout: 20_000 });
  user = library.userEvent.setup();
  // Not `renderRouter`, whose fake timers would stand still while the real server answers.
  const { createElement } = jest.requireActual('react');
  const { ExpoRoot } = jest.requireActual('expo-router');
  library.render(createElement(ExpoRoot, { context: library.getMockContext('./app'), location: path }));
  ({ screen, waitFor, within } = library);
  if (person) await signIn(person);
}

export const goTo = (path) => library.act(async () => jest.requireActual('expo-router').router.replace(path));
export const pushTo = (path) => library.act(async () => jest.requireActual('expo-router').router.push(path));

export const pathShown = () =>
  jest
    .requireActual('jotai')
    .getDefaultStore()
    .get(jest.requireActual('../../src/platform/incoming-link').shownPathAtom);

export const see = (words) => screen.findAllByText(words, { exact: false });
export const notSee = (words) =>
  waitFor(() => expect(screen.queryAllByText(words, { exact: false }).length).toBe(0));
export const field = (label) => screen.findByLabelText(label);

/** Presses the topmost control of that name, once it is ready. */
export async function press(name, role = /button|link/) {
  await user.press((await screen.findAllByRole(role, { name, disabled: false, busy: false })).at(-1));
}

export const choose = (name) => press(name, /radio|checkbox|switch/);

export async function chooseDate(label, day, meanwhile) {
  await press(label);
  await meanwhile?.();
  library.act(() => device.datePicker.onValueChange({}, new Date(`${day}T00:00`)));
  if (process.env.EXPO_OS === 'ios') await press('Done');
}

export async function chooseTime(label, time) {
  await press(label);
  library.act(() => device.datePicker.onValueChange({}, new Date(`2000-01-01T${time}`)));
}

const shownPlayer = () => screen.getByTestId('video').props.player;
export const player = {
  source: () => shownPlayer().source,
  emit: (event, details) => library.act(() => void shownPlayer().emit(event, details)),
};

export async function fill(values) {
  for (const [label, value] of Object.entries(values)) await user.paste(await field(label), value);
}

export async function signIn({ email }, password = PASSWORD) {
  await fill({ 'E-mail address': email, Password: password });
  await press('Sign in');
}

/** Waits until an operation's answer is on the device's storage. */
export const saved = ({ id }) =>
  waitFor(() =>
    expect(
      device.storage.get('rollbook.cache') ?? device.files.get('file:///documents/rollbook.cache'),
    ).toContain(`"queryKey":["${id}"`),
  );

/** The keys under which the pictures on screen are cached. */
export const picturesShown = () =>
  screen.UNSAFE_queryAllByType('image-view').map(({ props }) => props.source.cacheKey);

const tell = (event, news) =>
  library.act(() => device.listeners[event].forEach((listener) => listener(news)));

export function setOnline(isConnected) {
  device.isOnline = isConnected;
  tell('network', { isConnected });
}

export const returnToApp = () => tell('appState', 'active');

/** Taps a push that carries `data`. An app that is not running finds the tap at its next `launch`. */
export async function tapPush(data, { killed = false } = {}) {
  if (killed) await quit();
  device.push.lastTap = { notification: { request: { content: { data } } } };
  if (!killed) tell('pushTap', device.push.lastTap);
}

/** Opens a shared link while the app is running. */
export const openLink = (url) => tell('link', { url });

export function replacePushToken(token) {
  device.push.token = token;
  tell('pushToken', { data: token });
}

/** Android's button, or the swipe on iOS, which fails with no screen beneath. */
export const systemBack = () =>
  library.act(async () => {
    if (process.env.EXPO_OS === 'ios') jest.requireActual('expo-router').router.back();
    else if (device.windows.size > 0) [...device.windows].at(-1).current.onRequestClose();
    else jest.requireMock('react-native').DeviceEventEmitter.emit('hardwareBackPress');
  });

export async function holdUpToCamera(data) {
  await waitFor(() => expect(screen.getByTestId('camera').props.onBarcodeScanned).toBeDefined());
  library.fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { type: 'qr', data });
}

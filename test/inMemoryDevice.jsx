import {View} from 'react-native';

// The largest value that Android can read back.
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

function assertStorable(value) {
  if (Buffer.byteLength(value) > MAX_VALUE_BYTES) {
    throw new Error(`value exceeds ${MAX_VALUE_BYTES} bytes`);
  }
}

export function createStorage() {
  const valueByKey = new Map();
  const getValue = key => valueByKey.get(key) ?? null;
  return {
    getItem: async key => getValue(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, getValue(key)])),
    getAllKeys: async () => [...valueByKey.keys()],
    async setItem(key, value) {
      assertStorable(value);
      valueByKey.set(key, value);
    },
    async setMany(values) {
      Object.values(values).forEach(assertStorable);
      Object.entries(values).forEach(entry => valueByKey.set(...entry));
    },
    async removeItem(key) {
      valueByKey.delete(key);
    },
    async removeMany(keys) {
      keys.forEach(key => valueByKey.delete(key));
    },
  };
}

function createTokenStorage() {
  const storage = createStorage();
  return {
    readToken: () => storage.getItem('token'),
    saveToken: token => storage.setItem('token', token),
    clearToken: () => storage.removeItem('token'),
  };
}

function createNetwork() {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribe(serverUrl, listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}

/** A test picks a date with `fireEvent(input, 'change', '2027-06-30')`. */
function DateInput({label, onChange, children}) {
  return (
    <View accessible role="button" aria-label={label} onChange={onChange}>
      {children}
    </View>
  );
}

/**
 * A device whose pickers are cancelled and whose location is denied, unless a
 * test changes their mocks.
 *
 * @returns {import('../src/services/deviceServices').DeviceServices}
 */
export function createDeviceServices(overrides) {
  const createMock = result => jest.fn().mockResolvedValue(result);
  return {
    defaultServerUrl: null,
    isServerUrlEditable: true,
    basePath: null,
    getLocale: () => 'en-US',
    setColorScheme: jest.fn(),
    setLanguage: null,
    setWindowTitle: null,
    storage: createStorage(),
    tokenStorage: createTokenStorage(),
    network: createNetwork(),
    DateInput,
    camera: {
      takePhoto: createMock({status: 'cancelled'}),
      choosePhoto: createMock({status: 'cancelled'}),
    },
    images: {
      storeImage: jest.fn(async photo => photo),
      deleteImage: createMock(),
    },
    textRecognition: {recognizeText: createMock('')},
    barcodeScanner: null,
    location: {getPosition: createMock({status: 'denied'})},
    files: {
      chooseSpreadsheet: createMock({status: 'cancelled'}),
      createUploadPart: async file =>
        new Blob([file.uri], {type: file.mimeType}),
    },
    viewCapture: {captureView: createMock({base64: '', mimeType: 'image/png'})},
    sharing: {shareFile: createMock(), shareText: createMock('shared')},
    openSettings: createMock(),
    ...overrides,
  };
}

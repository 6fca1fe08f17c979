/** The native side of the device libraries. Their own JavaScript runs on top of it, as on a phone. */
const GRANTED = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };
const DENIED = { status: 'denied', granted: false, canAskAgain: false, expires: 'never' };

const picked = (uri) => async () => ({
  canceled: false,
  assets: [{ uri, mimeType: 'image/jpeg', width: 3024, height: 4032 }],
});

const picker = {
  requestCameraPermissionsAsync: jest.fn(async () => GRANTED),
  launchCameraAsync: jest.fn(picked('file:///camera.jpg')),
  launchImageLibraryAsync: jest.fn(picked('file:///library.jpg')),
};

const createAsset = jest.fn(async () => ({}));
const library = {
  requestPermissionsAsync: jest.fn(async () => GRANTED),
  Asset: class {
    static create = createAsset;
  },
  Album: class {},
  Query: class {},
};

const savedImages = [];
const imageOf = ({ width, height }) => ({
  width,
  height,
  release() {},
  async saveAsync(options) {
    savedImages.push({ width, height, ...options });
    return { uri: `file:///compressed.${options.format}`, width, height };
  },
});
const contextOf = (size) => ({ resize: contextOf, renderAsync: async () => imageOf(size) });
const manipulator = {
  manipulate: (source) => contextOf(typeof source === 'string' ? { width: 3024, height: 4032 } : source),
};

const keychain = new Map();
const secureStore = {
  getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
};

const sharing = { shareAsync: jest.fn(async () => {}) };

// As RNViewShot.mm and ViewShot.java answer.
const viewShot = {
  captureRef: jest.fn(async () =>
    require('react-native').Platform.OS === 'ios' ? '/tmp/card.jpg' : 'file:///tmp/card.jpg',
  ),
};

module.exports = {
  DENIED,
  picker,
  library,
  manipulator,
  savedImages,
  keychain,
  secureStore,
  sharing,
  viewShot,
};

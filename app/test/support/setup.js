require('react-native-gesture-handler/jestSetup');
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The cache is written up to a second late, so one test's app would leave its draft to the next.
jest.mock('@tanstack/query-async-storage-persister', () => {
  const { createAsyncStoragePersister } = jest.requireActual('@tanstack/query-async-storage-persister');
  const currentTest = () => expect.getState().currentTestName;
  return {
    createAsyncStoragePersister: ({ storage, ...options }) => {
      const owner = currentTest();
      const setItem = (key, value) => (currentTest() === owner ? storage.setItem(key, value) : undefined);
      return createAsyncStoragePersister({ ...options, storage: { ...storage, setItem } });
    },
  };
});

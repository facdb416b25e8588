jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// No test reaches a network. One that needs a response spies on `axios.request`.
require('axios').defaults.adapter = () =>
  Promise.reject(new Error('Network Error'));

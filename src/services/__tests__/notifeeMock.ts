// The library's enums with mocked functions; its own mock is an ES module that Jest does not load.
const methodNames = [
  'cancelAllNotifications',
  'cancelTriggerNotification',
  'createChannel',
  'createTriggerNotification',
  'getInitialNotification',
  'getNotificationSettings',
  'getTriggerNotifications',
  'onBackgroundEvent',
  'onForegroundEvent',
];

export const notifeeMock = {
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: Object.fromEntries(methodNames.map(name => [name, jest.fn()])),
};

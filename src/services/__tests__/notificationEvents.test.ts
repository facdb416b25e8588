import notifee, { EventType } from '@notifee/react-native';

import { observeNotificationEvents } from '../notificationEvents';

jest.mock(
  '@notifee/react-native',
  () => jest.requireActual('./notifeeMock').notifeeMock,
);

const notification = { id: 'diwali', data: { kind: 'festival' } };
const EXPECTED_PRESS = { type: 'pressed', ...notification };

function sendEvent(source, type) {
  return notifee[source].mock.lastCall[0]({ type, detail: { notification } });
}

function collectEvents(events) {
  const received = [];
  events.subscribe(event => {
    received.push(event);
  });
  return received;
}

beforeEach(() => notifee.getInitialNotification.mockResolvedValue(null));

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  '%s reports a delivery and a press, and no dismissal',
  async source => {
    const received = collectEvents(observeNotificationEvents());

    await sendEvent(source, EventType.DELIVERED);
    await sendEvent(source, EventType.DISMISSED);
    await sendEvent(source, EventType.PRESS);

    expect(received).toEqual([
      { type: 'delivered', ...notification },
      EXPECTED_PRESS,
    ]);
  },
);

test('the press that launched the app goes to the first listener only', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });
  const events = observeNotificationEvents();
  await Promise.resolve();

  expect(collectEvents(events)).toEqual([EXPECTED_PRESS]);
  expect(collectEvents(events)).toEqual([]);
});

test('a launch press that is also a background event is reported once', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });
  const received = collectEvents(observeNotificationEvents());

  await sendEvent('onBackgroundEvent', EventType.PRESS);

  expect(received).toEqual([EXPECTED_PRESS]);
});

test('a notification that is scheduled again can be pressed again', async () => {
  const events = observeNotificationEvents();
  const received = collectEvents(events);
  await sendEvent('onForegroundEvent', EventType.PRESS);

  events.resetPress('diwali');
  await sendEvent('onForegroundEvent', EventType.PRESS);

  expect(received).toEqual([EXPECTED_PRESS, EXPECTED_PRESS]);
});

test('the background task waits for the listener', async () => {
  let isListenerDone = false;
  observeNotificationEvents().subscribe(async () => {
    await new Promise(resolve => setTimeout(resolve));
    isListenerDone = true;
  });

  await sendEvent('onBackgroundEvent', EventType.DELIVERED);

  expect(isListenerDone).toBe(true);
});

test('a delivery without a listener goes to the headless handler', async () => {
  const onHeadlessDelivery = jest.fn();
  observeNotificationEvents(onHeadlessDelivery);

  await sendEvent('onBackgroundEvent', EventType.DELIVERED);

  expect(onHeadlessDelivery).toHaveBeenCalledTimes(1);
});

test('a delivery with a listener does not go to the headless handler', async () => {
  const onHeadlessDelivery = jest.fn();
  collectEvents(observeNotificationEvents(onHeadlessDelivery));

  await sendEvent('onBackgroundEvent', EventType.DELIVERED);

  expect(onHeadlessDelivery).not.toHaveBeenCalled();
});

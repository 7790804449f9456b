import { BackHandler } from 'react-native';

import { operatingSystem } from '@/device/operatingSystem';

const subscription = { remove: jest.fn() };
const addEventListener = jest
  .spyOn(BackHandler, 'addEventListener')
  .mockReturnValue(subscription);

test('an intercepted back press does not reach the navigator', () => {
  const handler = jest.fn();
  operatingSystem.interceptBackPress(handler);
  const [, listener] = addEventListener.mock.lastCall;
  expect(listener()).toBe(true);
  expect(handler).toHaveBeenCalledTimes(1);
});

test('unsubscribing removes the back press listener', () => {
  const unsubscribe = operatingSystem.interceptBackPress(jest.fn());
  unsubscribe();
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

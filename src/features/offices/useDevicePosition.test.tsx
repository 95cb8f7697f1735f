import { act, renderHook } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/support/fakeServices';
import { ServicesContext } from '../../store/hooks';
import { useDevicePosition } from './useDevicePosition';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['never settles', () => new Promise(() => {})],
  ['rejects', () => Promise.reject(new Error('Location services are disabled'))],
])('the position is unavailable when getPosition %s', async (_, getPosition) => {
  const geolocation = { getPermission: async () => 'granted', getPosition };
  const services = createFakeServices({}, { geolocation });
  const { result } = renderHook(useDevicePosition, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });

  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(result.current.status).toBe('unavailable');
});

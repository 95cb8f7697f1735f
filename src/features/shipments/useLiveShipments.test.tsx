import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createShipment } from '../../../test/support/shipmentFixtures';
import { createStoreWithWatches } from '../../../test/support/watchedShipments';
import { ServicesContext } from '../../store/hooks';
import { useLiveShipments } from './useLiveShipments';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Reports a change whose refresh fails with `errorKind`. Later requests succeed. */
async function failLiveRefresh(errorKind) {
  const shipment = createShipment();
  const { store, services } = await createStoreWithWatches([shipment]);
  renderHook(() => useLiveShipments([shipment.id]), {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <Provider store={store}>{children}</Provider>
      </ServicesContext>
    ),
  });
  const [{ handleChange }] = services.eventStream.subscribeToShipments.mock.lastCall;
  services.api.send.mockResolvedValueOnce({ ok: false, error: { kind: errorKind } });
  await act(async () => handleChange([shipment.id]));
  services.api.send.mockClear();
  return services.api;
}

function advanceRetryInterval() {
  return act(() => jest.advanceTimersByTimeAsync(15_000));
}

test('a refresh that timed out is retried until it succeeds', async () => {
  const api = await failLiveRefresh('timeout');

  await advanceRetryInterval();
  await advanceRetryInterval();

  expect(api.send).toHaveBeenCalledTimes(1);
});

test('a shipment that was not found is not retried', async () => {
  const api = await failLiveRefresh('notFound');

  await advanceRetryInterval();

  expect(api.send).not.toHaveBeenCalled();
});

import type { Shipment } from '@fairlead/domain/shipments/shipment';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { showErrorToast, showToast } from '../../utils/toast';
import { selectWatch } from '../shipments/shipmentsSlice';
import { unwatchShipment, watchShipment } from '../shipments/watchThunks';
import { WATCH_LIMIT_MESSAGE } from './referenceErrors';

export function WatchButton({ shipment }: { shipment: Shipment }): ReactElement {
  const dispatch = useAppDispatch();
  const watch = useAppSelector((state) => selectWatch(state, shipment.id));
  const [isConfirming, setIsConfirming] = useState(false);

  function startWatching(): void {
    if (dispatch(watchShipment(shipment))) showToast('Added to the Dashboard.');
    else showErrorToast(`${WATCH_LIMIT_MESSAGE} Unwatch one to add this.`);
  }

  function stopWatching(): void {
    dispatch(unwatchShipment(shipment.id));
    showToast('Removed from the Dashboard.');
  }

  function handlePress(): void {
    if (!watch) startWatching();
    else if (watch.label) setIsConfirming(true);
    else stopWatching();
  }

  return (
    <>
      <Button
        fill
        variant={watch ? 'neutral' : 'primary'}
        icon={watch ? 'eye-off-outline' : 'eye-outline'}
        label={watch ? 'Unwatch' : 'Watch'}
        onPress={handlePress}
      />
      <ConfirmSheet
        title="Unwatch this shipment?"
        message="Its private label is deleted too."
        confirmLabel="Unwatch"
        isOpen={isConfirming}
        onConfirm={stopWatching}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

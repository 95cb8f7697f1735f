import { showErrorToast } from '../utils/toast';

export function showStorageFailure(): void {
  showErrorToast('Could not save on this device. Free up some storage.');
}

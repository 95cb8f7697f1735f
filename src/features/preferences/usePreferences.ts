import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPreferences, updatePreferences, type Preferences } from './preferencesSlice';

interface PreferencesAccess extends Preferences {
  updatePreferences: (changes: Partial<Preferences>) => void;
}

export function usePreferences(): PreferencesAccess {
  const dispatch = useAppDispatch();
  return {
    ...useAppSelector(selectPreferences),
    updatePreferences: (changes) => dispatch(updatePreferences(changes)),
  };
}

import { preferencesModule } from './features/preferences/preferencesSlice';
import type { StoreModule } from './store/types';

export const STORE_MODULES: StoreModule[] = [preferencesModule];

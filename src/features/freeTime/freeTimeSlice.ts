import type { ContractFreeDays } from '@fairlead/domain/freeTime/clocks';
import type { ClockKind } from '@fairlead/domain/tariffs/tariff';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { StoreModule } from '../../store/types';

export const MAX_CONTRACT_FREE_DAYS = 99;

export const freeDaysSchema = z.number().int().min(0).max(MAX_CONTRACT_FREE_DAYS);

interface FreeTimeState {
  /** By shipment id, so that a container's next journey starts from the tariff again. */
  contractFreeDays: Record<string, ContractFreeDays>;
}

interface ContractChange {
  shipmentId: string;
  kind: ClockKind;
  /** Undefined restores the tariff's free days. */
  freeDays: number | undefined;
}

declare module '../../store/types' {
  interface RootState {
    freeTime: FreeTimeState;
  }
}

const NO_CONTRACT: ContractFreeDays = {};
const initialState: FreeTimeState = { contractFreeDays: {} };

const slice = createSlice({
  name: 'freeTime',
  initialState,
  reducers: {
    setContractFreeDays(state, { payload }: PayloadAction<ContractChange>) {
      const contract = (state.contractFreeDays[payload.shipmentId] ??= {});
      contract[payload.kind] = payload.freeDays;
    },
  },
  selectors: {
    selectContractFreeDays: (state, shipmentId: string) =>
      state.contractFreeDays[shipmentId] ?? NO_CONTRACT,
  },
});

export const { setContractFreeDays } = slice.actions;
export const { selectContractFreeDays } = slice.selectors;

export const freeTimeModule: StoreModule = {
  slice,
  storedFields: { contractFreeDays: { schema: z.record(freeDaysSchema), isCollection: true } },
};

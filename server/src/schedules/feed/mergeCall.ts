import type { CallValues } from './parseSchedules';

function isReplanned(storedTime?: Date | null, newTime?: Date | null): boolean {
  return !!storedTime && !!newTime && storedTime.getTime() !== newTime.getTime();
}

/**
 * Applies the values that `update` has and keeps the rest. A changed planned time withdraws the
 * stored estimate, which referred to the previous plan.
 */
export function mergeCall(stored: CallValues | undefined, update: CallValues): CallValues {
  const call = { ...stored };
  if (isReplanned(call.plannedArrival, update.plannedArrival)) call.estimatedArrival = null;
  if (isReplanned(call.plannedDeparture, update.plannedDeparture)) call.estimatedDeparture = null;
  const definedEntries = Object.entries(update).filter(([, value]) => value !== undefined);
  return { ...call, ...(Object.fromEntries(definedEntries) as CallValues) };
}

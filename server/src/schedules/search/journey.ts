/** One vessel leg as two call indexes of a `SearchGraph`, linked to the leg before it. */
export interface VesselLeg {
  loadIndex: number;
  dischargeIndex: number;
  previous: VesselLeg | undefined;
}

/** A call at which a journey can begin. `time` includes the inland leg to its port. */
export interface Start {
  callIndex: number;
  time: number;
}

/** By stop index: when a journey ends if it is discharged at a call there. */
export type EndTimeGetters = Map<number, (callIndex: number) => number>;

/** A routing in the times of a `SearchGraph`. */
export interface Journey {
  startTime: number;
  endTime: number;
  transshipments: number;
  lastLeg: VesselLeg;
}

export function isDominatingOrEqual(a: Journey, b: Journey): boolean {
  return (
    a.startTime >= b.startTime && a.endTime <= b.endTime && a.transshipments <= b.transshipments
  );
}

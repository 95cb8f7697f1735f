export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

/** Turns `{ ETA: 'Arrival' }` into options, in the order of its keys. */
export function createOptions<Value extends string>(
  labels: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

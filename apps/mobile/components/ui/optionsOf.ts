import type { Option } from '../../context/PromptsContext';

/** The options of a choice, from the label of each value. */
export function optionsOf<Value extends string>(
  labels: Record<Value, string>,
  details?: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({
    value,
    label: labels[value],
    detail: details?.[value],
  }));
}

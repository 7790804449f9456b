export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of a control that selects one of several options. */
export interface SingleChoiceProps<Value, Choice = Option<Value>> {
  label: string;
  options: readonly Choice[];
  value: Value;
  onChange(value: Value): void;
}

export interface LabelledAction {
  label: string;
  onPress(): void;
}

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

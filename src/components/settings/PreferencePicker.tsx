import type { ReactElement } from 'react';

import { Section, SegmentedControl } from '../ui';

interface PreferencePickerProps<Value extends string> {
  title: string;
  values: readonly Value[];
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function PreferencePicker<Value extends string>({
  title,
  values,
  labels,
  ...controlProps
}: PreferencePickerProps<Value>): ReactElement {
  const options = values.map((value) => ({ value, label: labels[value] }));

  return (
    <Section title={title}>
      <SegmentedControl label={title} options={options} {...controlProps} />
    </Section>
  );
}

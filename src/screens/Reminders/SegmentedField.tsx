import type { ComponentProps, ReactElement } from 'react';

import { Field } from '../../../libs/components/Form/Field';
import { SegmentedControl } from '../../../libs/components/Form/SegmentedControl';

/** A segmented control whose label is also visible. */
export function SegmentedField<Value extends string | number>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
): ReactElement {
  return (
    <Field label={props.label}>
      <SegmentedControl {...props} />
    </Field>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';

/** The picture of a checked state. The control around it carries the role and label. */
export function CheckCircle({
  isChecked,
  size = 24,
}: {
  isChecked: boolean;
  size?: number;
}): ReactElement {
  return (
    <View
      className={`items-center justify-center rounded-full ${isChecked ? 'bg-primary' : 'border-[1.5px] border-outline'}`}
      style={{ width: size, height: size }}
    >
      {isChecked && <Icon source="check" size={size / 2} color="onPrimary" />}
    </View>
  );
}

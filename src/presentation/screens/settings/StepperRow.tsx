import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { Stepper } from '../../components/Stepper';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

interface StepperRowProps extends ComponentProps<typeof Stepper> {
  subtitle?: string;
}

/** With large text the stepper goes under the label, which would otherwise break inside a word. */
export function StepperRow({ subtitle, ...stepperProps }: StepperRowProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const stepper = <Stepper {...stepperProps} />;
  if (!isCompact)
    return <ListRow title={stepperProps.label} subtitle={subtitle} trailing={stepper} />;
  return (
    <View>
      <ListRow title={stepperProps.label} subtitle={subtitle} />
      <View className="px-4 pb-3">{stepper}</View>
    </View>
  );
}

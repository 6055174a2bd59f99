import type { ReactElement } from 'react';

import { Button } from './Button';

interface ExpandButtonProps {
  isExpanded: boolean;
  expandLabel: string;
  collapseLabel: string;
  onChange: (isExpanded: boolean) => void;
  className?: string;
}

/** A text button that shows or hides further items. */
export function ExpandButton({
  isExpanded,
  expandLabel,
  collapseLabel,
  onChange,
  className,
}: ExpandButtonProps): ReactElement {
  return (
    <Button
      variant="text"
      icon={isExpanded ? 'chevron-up' : 'chevron-down'}
      label={isExpanded ? collapseLabel : expandLabel}
      onPress={() => onChange(!isExpanded)}
      className={className}
    />
  );
}

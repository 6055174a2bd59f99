import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

const CARD_CLASS_NAME = 'overflow-hidden rounded-card border border-border bg-surface';

export function Card({
  children,
  className = '',
}: {
  children: ReactNode;
  className?: string;
}): ReactElement {
  return <View className={`${CARD_CLASS_NAME} p-4 ${className}`}>{children}</View>;
}

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

/** A card of rows, with a divider between its direct children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className={CARD_CLASS_NAME}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

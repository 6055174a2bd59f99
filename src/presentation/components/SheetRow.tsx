import { useState, type ReactElement } from 'react';

import { ListRow, type RowContentProps } from './ListRow';

interface SheetRowProps extends RowContentProps {
  /** Called only while the sheet is open, so the sheet's module is evaluated on first use. */
  renderSheet: (onClose: () => void) => ReactElement;
}

/** A list row that opens a sheet. */
export function SheetRow({ renderSheet, ...content }: SheetRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow {...content} onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}

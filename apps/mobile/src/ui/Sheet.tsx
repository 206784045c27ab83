import type { ReactNode } from 'react';
import { ConfirmHost } from './confirm';
import { SheetFrame, type SheetProps } from './SheetFrame';

/** A modal panel from the bottom of the screen. Render it only while it is open. */
export function Sheet(props: SheetProps): ReactNode {
  return <SheetFrame {...props} above={<ConfirmHost nested />} />;
}

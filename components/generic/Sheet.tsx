import {OverlayHost} from './OverlayHost';
import {SheetFrame, type SheetProps} from './SheetFrame';

/** A bottom sheet. Plain inputs and lists work inside it. */
export function Sheet({
  visible = true,
  ...rest
}: SheetProps & {visible?: boolean}) {
  return visible ? <SheetFrame {...rest} overlay={<OverlayHost />} /> : null;
}

import type { HTMLAttributes } from 'react';
import { resolveStyle } from './styleClasses.web';

/** The props that mean the same to React Native and to the DOM. Others are left out. */
const DOM_PROP = /^(aria-|onPointer|(children|role|tabIndex|onFocus|onBlur|onKeyDown)$)/;

/** An element's attributes for a React Native component's props. `base` is a class of page.css. */
export function domProps(
  base: string,
  props: { testID?: string; style?: unknown },
): HTMLAttributes<HTMLElement> {
  const [className, inline] = resolveStyle(props.style);
  const attributes: Record<string, unknown> = { className: `${base} ${className}` };
  if (inline) attributes.style = inline;
  for (const name in props) {
    if (name === 'testID') attributes['data-testid'] = props.testID;
    else if (DOM_PROP.test(name)) attributes[name] = props[name as keyof typeof props];
  }
  return attributes;
}

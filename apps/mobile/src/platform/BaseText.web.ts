import { createElement, type ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { domProps } from './domProps.web';

/** Text as one element with no hooks. It can't be pressed, measured or nested. */
export function BaseText(props: TextProps & { 'aria-level'?: number }): ReactNode {
  const { numberOfLines: lines = 0, role, 'aria-level': level = 1 } = props;
  const base = lines === 0 ? 'text' : lines === 1 ? 'text one-line' : 'text some-lines';
  const attributes = domProps(base, props);
  attributes.dir = 'auto';
  if (lines > 1) attributes.style = { ...attributes.style, WebkitLineClamp: lines };
  return createElement(role === 'heading' ? `h${level}` : 'div', attributes);
}

import type { CSSProperties, HTMLAttributes } from 'react';
import { StyleSheet } from 'react-native';

type Css = [className: string, inline: CSSProperties | null];

/** In react-native-web, `StyleSheet` is also the function that turns styles into CSS. */
const toCss = StyleSheet as unknown as (style: unknown) => Css;

/** A trie over style objects, so that a list of them which has been seen is not merged again. */
interface CssCache {
  css?: Css;
  next?: WeakMap<object, CssCache>;
}

const cssCache: CssCache = {};

function entryFor(cache: CssCache, style: unknown): CssCache {
  if (!style) return cache;
  if (Array.isArray(style)) return style.reduce<CssCache>(entryFor, cache);
  cache.next ??= new WeakMap();
  let entry = cache.next.get(style);
  if (!entry) cache.next.set(style, (entry = {}));
  return entry;
}

/** The props that mean the same to React Native and to the DOM. */
export const DOM_PROP = /^(aria-|(children|role|tabIndex|onFocus|onBlur)$)/;

/** An element's attributes for a React Native component's props. `base` is a class of page.css. */
export function domProps(
  base: string,
  props: { testID?: string },
  style: unknown,
): HTMLAttributes<HTMLElement> {
  const [className, inline] = (entryFor(cssCache, style).css ??= toCss([style]));
  const attributes: Record<string, unknown> = { className: `${base} ${className}` };
  if (inline) attributes.style = inline;
  for (const name in props) {
    if (name === 'testID') attributes['data-testid'] = props.testID;
    else if (DOM_PROP.test(name)) attributes[name] = props[name as keyof typeof props];
  }
  return attributes;
}

import { toCss, type Style } from './toCss';

/** Declared styles that have been used together. It is a node of a trie over such lists. */
interface Combination {
  style: Style;
  className?: string;
  next: Map<Style, Combination>;
}

/** The styles from `StyleSheet.create`. There are only so many, so they can become classes. */
export const declaredStyles = new WeakSet<Style>();

const noStyle: Combination = { style: {}, className: '', next: new Map() };
const sheet = new CSSStyleSheet();
document.adoptedStyleSheets = [sheet];
const hyphenated: Record<string, string> = {};
let ruleCount = 0;

function addClass(style: Style): string {
  const name = `style-${ruleCount}`;
  const css = toCss(style);
  let declarations = '';
  for (const property in css) {
    declarations += `${(hyphenated[property] ??= property.replace(/[A-Z]/g, '-$&'))}:${css[property]};`;
  }
  sheet.insertRule(`.${name}{${declarations}}`, ruleCount++);
  // CSS has no such value, so page.css has a class for it.
  return style.pointerEvents === 'box-none' ? `${name} box-none` : name;
}

function extended(combination: Combination, style: Style): Combination {
  let longer = combination.next.get(style);
  if (!longer) {
    longer = { style: { ...combination.style, ...style }, next: new Map() };
    combination.next.set(style, longer);
  }
  return longer;
}

/** One class for the declared styles in a `style` prop, and the other styles as inline CSS. */
export function resolveStyle(styleProp: unknown): [className: string, inline?: Style] {
  let combination = noStyle;
  let inline: Style | undefined;
  for (const style of [styleProp].flat(Infinity) as (Style | false | undefined)[]) {
    if (!style) continue;
    if (declaredStyles.has(style)) {
      combination = extended(combination, style);
      if (inline) for (const name in style) delete inline[name];
    } else {
      inline = { ...inline, ...style };
    }
  }
  return [(combination.className ??= addClass(combination.style)), inline && toCss(inline)];
}

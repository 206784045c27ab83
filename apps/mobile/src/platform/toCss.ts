export type Style = Record<string, unknown>;
type Css = Record<string, string>;

const UNITLESS = /^(flex(Grow|Shrink)?|opacity|zIndex|aspectRatio|fontWeight|scale[XY]?)$/;
const ALL_SIDES = /^(padding|margin|inset|flex|gap|border(Width|Color|Radius))$/;
const TWO_SIDES = /^(padding|margin)(Horizontal|Vertical)$/;

function withUnit(name: string, value: unknown): string {
  return typeof value === 'number' && !UNITLESS.test(name) ? `${value}px` : String(value);
}

function valueOf(name: string, value: unknown): string {
  if (!Array.isArray(value)) return withUnit(name, value);
  if (name !== 'transform') return value.join(' ');
  return (value as Style[])
    .flatMap((step) => Object.entries(step))
    .map(([step, amount]) => `${step}(${withUnit(step, amount)})`)
    .join(' ');
}

const RENAMED: Record<string, string> = { writingDirection: 'direction' };

/** A React Native style as CSS properties. There the narrower one wins, so here it comes later. */
export function toCss(style: Style): Css {
  const allSides: Css = {};
  const twoSides: Css = {};
  const others: Css = {};
  for (const name in style) {
    if (style[name] === undefined || style[name] === null) continue;
    const value = valueOf(name, style[name]);
    const [, box, axis] = TWO_SIDES.exec(name) ?? [];
    if (axis === 'Horizontal') twoSides[`${box}Left`] = twoSides[`${box}Right`] = value;
    else if (axis === 'Vertical') twoSides[`${box}Top`] = twoSides[`${box}Bottom`] = value;
    else if (ALL_SIDES.test(name)) allSides[name] = value;
    // Safari knows it only with the prefix.
    else if (name === 'userSelect') others.WebkitUserSelect = others.userSelect = value;
    else others[RENAMED[name] ?? name] = value;
  }
  return Object.assign(allSides, twoSides, others);
}

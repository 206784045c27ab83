/** Spread into the style of what moves with a finger. A phone gives every view a layer. */
export const ownLayer = {};

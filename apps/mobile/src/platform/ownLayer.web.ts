// Without it a browser paints the element anew for each frame of a drag.
export const ownLayer = { willChange: 'transform, opacity' };

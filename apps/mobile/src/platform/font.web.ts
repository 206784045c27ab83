/** Inter is declared in public/index.html. */
export const fontFamily = 'Inter, system-ui, sans-serif';

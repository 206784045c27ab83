/** Phones use the system's typeface. */
export const fontFamily: string | undefined = undefined;

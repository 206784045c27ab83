/** A browser decides where a download goes. */
export const pickFolder = null;

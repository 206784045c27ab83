/** A browser hands a reloaded page nothing from the camera. */
export const lostPhoto = null;

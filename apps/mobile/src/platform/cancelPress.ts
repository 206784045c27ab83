/** Call as a drag ends. On a phone, the drag has cancelled the press under the finger already. */
export function cancelPress(): void {}

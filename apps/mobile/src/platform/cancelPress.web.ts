const swallow = (event: Event): void => event.stopPropagation();

/** A mouse drag ends in a click on whatever moved along under the pointer. */
export function cancelPress(): void {
  window.addEventListener('click', swallow, true);
  setTimeout(() => window.removeEventListener('click', swallow, true));
}

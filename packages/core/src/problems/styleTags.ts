/** Tags for the kind of climbing that a problem asks for, which are offered without typing. */
export const styleTags = ['crimps', 'slopers', 'pinches', 'dyno', 'balance', 'power'];

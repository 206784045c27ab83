/**
 * One of the app's commands, with how often it is tried. `run` gets a transaction, the `choices` and
 * the device's `memory`. Only a command marked `deletes` may take an attempt away.
 */
export const command = (name, weight, run) => ({ name, weight, run, deletes: false });
export const deletion = (name, weight, run) => ({ name, weight, run, deletes: true });

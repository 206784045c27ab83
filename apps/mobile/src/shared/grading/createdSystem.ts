import { create } from 'zustand';

/** The grading system that the editor created last. The gym form chooses it. */
export const createdSystem = create<{ systemId: string | null }>(() => ({ systemId: null }));

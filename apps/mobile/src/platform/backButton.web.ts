import type { OnBack } from './backButton';

/** A browser's back button belongs to its history. */
export const useBackButton: (onBack: OnBack) => void = () => undefined;

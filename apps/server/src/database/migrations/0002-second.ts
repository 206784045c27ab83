import { additions } from './additions';

export const statements = [...additions(2)];

export * from '../numbers';

import { climbing } from './commands/climbing';
import { gyms } from './commands/gyms';
import { history } from './commands/history';
import { problems, savedViews } from './commands/problems';
import { transfers } from './commands/transfers';

export const commands = [
  ...climbing,
  ...history,
  ...problems,
  ...gyms,
  ...savedViews,
  ...transfers,
];

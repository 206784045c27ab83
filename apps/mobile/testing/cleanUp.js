import { eraseStorage } from './opSqliteProxy';

afterAll(() => eraseStorage());

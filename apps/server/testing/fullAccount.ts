import { entityNames } from '@logbook/core/entities/entities';
import { photoPath } from '@logbook/core/protocol/paths';
import { caller } from './caller';
import { jpeg, sample } from './rows';

/** Gives an account a row in every table. */
export async function fillAccount(server: Parameters<typeof caller>[0], token: string) {
  const account = caller(server, token);
  const rows = entityNames.map((entity) => sample(entity));
  await account.push(rows);
  const { id } = rows.find(({ entity }) => entity === 'photos')!.row;
  const photo = photoPath({ id, variant: 'full' });
  await account.call('PUT', photo, jpeg());
  return { ...account, rows, photo };
}

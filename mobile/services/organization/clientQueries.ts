import type { Client } from '@bargemark/domain';

import type { SqlReader } from '../../core/database/database';
import { selectRecords } from '../../core/database/records';
import { sortByName } from '../../utils/sortByName';

export async function listClients(reader: SqlReader): Promise<Client[]> {
  return sortByName(await selectRecords<Client>(reader, 'SELECT record FROM client'));
}

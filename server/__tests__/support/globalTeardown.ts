import { dropDatabase } from '../../../dev/database/databases';

export default function dropTemplateDatabase() {
  return dropDatabase(process.env.TEMPLATE_DATABASE_URL);
}

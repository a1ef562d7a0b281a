import { closeChromium } from '@/dev/node/chromiumPrinter';
import { closeSqlJsDatabases } from '@/dev/node/sqlJsConnection';

import { deleteTemporaryDirectories } from './temporaryDirectories';

afterAll(async () => {
  deleteTemporaryDirectories();
  closeSqlJsDatabases();
  await closeChromium();
});

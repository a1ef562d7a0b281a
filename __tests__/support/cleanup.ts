import { closeChromium } from '@/dev/node/chromiumPrinter';

import { deleteTemporaryDirectories } from './temporaryDirectories';

afterAll(async () => {
  deleteTemporaryDirectories();
  await closeChromium();
});

import { writeFileSync } from 'node:fs';

import { generatedFiles } from './generatedFiles';

for (const [path, contents] of Object.entries(generatedFiles())) {
  writeFileSync(path, contents);
  console.log(`Wrote ${path}`);
}

// Writes the Gita's search index. Run it after a change to a chapter, topics.json or libs/core/gita/search.
// Usage: tsx scripts/content/generateGitaSearchIndex.ts
import { writeFileSync } from 'node:fs';

import { buildSearchIndex } from './gita/buildSearchIndex';

writeFileSync(
  'content/gita/search-index.generated.json',
  `${JSON.stringify(buildSearchIndex())}\n`,
);

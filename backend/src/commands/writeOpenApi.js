import {writeFile} from 'node:fs/promises';
import {buildOpenApiDocument} from '../http/openApi.js';
import {routes} from '../routes/index.js';

await writeFile(
  new URL('../../openapi.json', import.meta.url),
  `${JSON.stringify(buildOpenApiDocument(routes), null, 2)}\n`,
);

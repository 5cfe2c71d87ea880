import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { runPythonModule } from './python';

const OPENAPI_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/networking/generated/schema.ts';

writeFileSync(OPENAPI_PATH, runPythonModule(['fieldtally.cli', 'openapi']));
execFileSync(
  'openapi-typescript',
  // A request field that has a default stays optional.
  [OPENAPI_PATH, '--output', TYPES_PATH, '--default-non-nullable=false'],
  { stdio: 'inherit' },
);

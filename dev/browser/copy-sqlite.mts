import { cpSync } from 'node:fs';

// Metro cannot bundle sqlite-wasm's workers, so the preview serves the package's files as they are.
const packageUrl = import.meta.resolve('@sqlite.org/sqlite-wasm/package.json');
cpSync(new URL('dist', packageUrl), new URL('public/sqlite', import.meta.url), { recursive: true });

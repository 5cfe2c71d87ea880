import { preview, type PreviewServer } from 'vite';

import { BUILD_DIRECTORY, VITE_CONFIG_PATH } from './run';

/** Serves the run's build on a free port, and proxies `/api` to `apiUrl`. */
export function startPreviewServer(apiUrl: string): Promise<PreviewServer> {
  return preview({
    configFile: VITE_CONFIG_PATH,
    logLevel: 'silent',
    build: { outDir: BUILD_DIRECTORY },
    preview: { port: 0 },
    server: { proxy: { '/api': { target: apiUrl } } },
  });
}

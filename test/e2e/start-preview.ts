import { findFreePort } from '@/dev/runner/processes';
import { buildServer, seedDatabase } from '@/dev/runner/server';
import { buildStaticPreview, serveStaticPreview } from '@/dev/runner/static-preview';
import { startTemporaryServer } from '@/dev/runner/temporary-server';

/**
 * Serves the production build against a temporary server, tells the workers where through the environment,
 * and returns the teardown. With PREVIEW_URL and API_BASE_URL set, a running `npm run dev` is used instead.
 */
export async function startPreview({ hasDemoData }: { hasDemoData: boolean }) {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  await Promise.all([buildServer(), buildStaticPreview()]);
  const previewPort = await findFreePort();
  const previewUrl = `http://127.0.0.1:${previewPort}`;
  const server = await startTemporaryServer([previewUrl]);
  if (hasDemoData) {
    await seedDatabase(server);
  }
  const preview = await serveStaticPreview(previewPort, server.baseUrl);
  Object.assign(process.env, {
    PREVIEW_URL: previewUrl,
    API_BASE_URL: server.baseUrl,
    DATABASE_URL: server.databaseUrl,
  });

  return async () => {
    preview.close();
    await server.stop();
  };
}

export interface PreviewServer {
  baseUrl: string;
  close: () => Promise<void>;
}

/** Builds the preview for production and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  // A static import would make tsx convert Vite to CommonJS, which corrupts the code that Vite emits.
  const { build, preview } = await import('vite');
  await build({ logLevel: 'error' });
  const server = await preview({ preview: { host: '127.0.0.1', port: 0 } });
  const baseUrl = server.resolvedUrls?.local[0];
  if (baseUrl === undefined) {
    throw new Error('The preview server has no local URL');
  }
  return { baseUrl, close: () => server.close() };
}

/** The scripts, styles and fonts of the server's pages, by names that change with their content. */
export type PageFiles = ReadonlyMap<string, Uint8Array>;

/** The server as people without the app meet it: through mailed links, in a browser. */
export interface Site {
  /** Where links lead. It never comes from a request, whose Host header anyone can write. */
  readonly url: string;
  /** Whether a link would work for the friends of a rider who calls from this network. */
  isReachableFrom(network: string | undefined): boolean;
  files(): PageFiles;
}

// The second is how `::1` is named as a network.
const LOOPBACK_NETWORK = /^(127\.|::\/)/;

/** With no public address, links lead to where the server listens, which is good on its own machine. */
export function createSite(
  { publicUrl, host, pageFiles }: { publicUrl?: string; host: string; pageFiles(): PageFiles },
  port: () => number,
): Site {
  const ownHost = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host.replace(/.*:.*/, '[$&]');
  let files: PageFiles | undefined;
  return {
    get url() {
      return publicUrl?.replace(/\/+$/, '') ?? `http://${ownHost}:${port()}`;
    },
    isReachableFrom: (network = '') => !!publicUrl || LOOPBACK_NETWORK.test(network),
    files: () => (files ??= pageFiles()),
  };
}

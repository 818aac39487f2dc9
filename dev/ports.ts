/** `npm run dev` uses three ports in a row, so the page can work the others out from its own. */
export const portsFrom = (server: number): Record<'server' | 'app' | 'tools', number> => ({
  server,
  app: server + 1,
  tools: server + 2,
});

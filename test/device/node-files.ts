/** A phone's files in memory. */
export function nodeFiles(server) {
  const sealed = new Map<string, Uint8Array>();
  const handedOver: { name: string; bytes: Uint8Array }[] = [];
  return {
    sealed,
    handedOver,
    picker: { pick: async () => [], recover: async () => [] },
    shelf: {
      write: async (id: string, bytes: Uint8Array) => void sealed.set(id, bytes),
      read: async (id: string) => sealed.get(id)!,
      remove: async (id: string) => void sealed.delete(id),
      list: async () => [...sealed.keys()],
    },
    outlet: {
      openPdf: async (name: string, bytes: Uint8Array) => void handedOver.push({ name, bytes }),
      async share(download: ReadableStream, { name }) {
        handedOver.push({
          name,
          bytes: new Uint8Array(await new Response(download).arrayBuffer()),
        });
      },
      removeCopies() {},
    },
    async upload({ url, headers, bytes, signal }) {
      return (await server.fetch(url, { method: 'PUT', headers, body: bytes, signal })).text();
    },
  };
}

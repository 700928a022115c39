import { MessageChannel } from 'node:worker_threads';

// What is transferred to a closed port is freed at once. Node 20 has no `ArrayBuffer.transfer`.
const { port1: nowhere } = new MessageChannel();
nowhere.close();

/**
 * Empties each chunk when the next is asked for, so the reader must keep none. Left to itself,
 * V8 lets tens of megabytes of spent chunks gather before it collects them.
 */
export async function* freedAfterUse(chunks: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
  for await (const chunk of chunks) {
    yield chunk;
    const { buffer } = chunk;
    const ownsMemory = buffer instanceof ArrayBuffer && buffer.byteLength === chunk.byteLength;
    if (ownsMemory) nowhere.postMessage(null, [buffer]);
  }
}

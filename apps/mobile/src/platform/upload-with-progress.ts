import type { UploadRequest } from './files-port';

/** `fetch` reports no progress, and Expo's upload task needs a readable file on disk. */
export function uploadWithProgress(upload: UploadRequest): Promise<string> {
  const { url, headers, bytes, signal, onProgress } = upload;
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded }) => onProgress(loaded / bytes.length);
    request.onload = () => resolve(request.responseText);
    for (const event of ['error', 'abort', 'timeout'])
      request.addEventListener(event, () => reject(new Error(`The upload ended in ${event}.`)));
    signal.addEventListener('abort', () => request.abort());
    request.send(bytes as Uint8Array<ArrayBuffer>);
  });
}

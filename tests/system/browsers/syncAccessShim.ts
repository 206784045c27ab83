import { buffer } from 'node:stream/consumers';
import type { Site } from '../../../e2e/support/staticSite';
import { editFiles } from '../../../scripts/web/editFiles';

/** Runs in SQLite's worker. A file is held in memory, and goes to the server when it is flushed. */
function shim() {
  FileSystemFileHandle.prototype.createSyncAccessHandle = async function () {
    const exchange = (method, body?) => {
      const request = new XMLHttpRequest();
      request.open(method, `/shim/${this.name}`, false);
      request.responseType = 'arraybuffer';
      request.send(body);
      return new Uint8Array(request.response);
    };
    let bytes = exchange('GET');
    const bytesOf = (view) => new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
    const truncate = (size) => {
      const kept = bytes.subarray(0, size);
      (bytes = new Uint8Array(size)).set(kept);
    };
    return {
      truncate,
      getSize: () => bytes.length,
      flush: () => void exchange('PUT', bytes),
      close() {},
      read(view, { at }) {
        const part = bytes.subarray(at, at + view.byteLength);
        bytesOf(view).set(part);
        return part.length;
      },
      write(view, { at }) {
        if (at + view.byteLength > bytes.length) truncate(at + view.byteLength);
        bytes.set(bytesOf(view), at);
        return view.byteLength;
      },
    };
  };
}

/** WebKit implements `createSyncAccessHandle` only on Apple's platforms. This stands in for it. */
export function shimSyncAccess(site: Site) {
  editFiles(site.folder, '_expo/**/opsqlite-web-*.js', (code) => `(${shim})();${code}`);
  const files = new Map<string, Buffer>();
  const { onMissing } = site;
  site.onMissing = async (request, response) => {
    const { url = '', method } = request;
    if (!url.startsWith('/shim/')) return onMissing(request, response);
    if (method === 'PUT') files.set(url, await buffer(request));
    response.writeHead(200, { 'cache-control': 'no-store' });
    response.end(method === 'GET' ? files.get(url) : undefined);
  };
}

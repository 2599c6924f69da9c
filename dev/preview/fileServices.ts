import { browserPdfServices, startBrowserDownload } from '../../portal/services/browserFiles';
import { JPEG_TYPE, copyToArrayBuffer, type NamedFile } from '../../src/domain/files';
import { PermissionDeniedError, checkFileSize } from '../../src/services/files/errors';
import {
  MAX_IMAGE_PIXELS,
  type FileServices,
  type FileStorage,
} from '../../src/services/platform/fileServices';
import { PreviewCameraView, encodeCanvas } from './PreviewCameraView';

const ACCEPTED_TYPES = { pdf: 'application/pdf', image: 'image/*', csv: '.csv,.txt' };

/** `localStorage['permission.camera'] = 'denied'` simulates a refusal; so does `photos`. */
function checkPermission(permission: 'camera' | 'photos'): void {
  if (localStorage.getItem(`permission.${permission}`) === 'denied') {
    throw new PermissionDeniedError(permission);
  }
}

const browserFileStorage: FileStorage = {
  async open(directoryName) {
    const cache = await caches.open(directoryName);
    return {
      async read(name) {
        const response = await cache.match(`/${name}`);
        return response ? new Uint8Array(await response.arrayBuffer()) : null;
      },
      write: (name, bytes) => cache.put(`/${name}`, new Response(copyToArrayBuffer(bytes))),
      async remove(name) {
        await cache.delete(`/${name}`);
      },
      list: async () => (await cache.keys()).map(({ url }) => new URL(url).pathname.slice(1)),
    };
  },
};

async function chooseFile(accept: string, maxBytes?: number): Promise<NamedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  // The browser can collect a detached input while its chooser is open.
  input.hidden = true;
  document.body.append(input);
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  if (!file) {
    return null;
  }
  checkFileSize(file.size, maxBytes);
  const bytes = new Uint8Array(await file.arrayBuffer());
  return { name: file.name, contentType: file.type, bytes };
}

async function convertToJpeg(bytes: Uint8Array): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(new Blob([copyToArrayBuffer(bytes)]));
  const scale = Math.min(1, MAX_IMAGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return encodeCanvas(canvas);
}

async function downloadFile(file: NamedFile): Promise<boolean> {
  startBrowserDownload(file);
  return true;
}

/** Pickers open the browser's file chooser. Print and share both download the file. */
export function createPreviewFileServices(): FileServices {
  return {
    ...browserPdfServices,
    fileStorage: browserFileStorage,
    filePicker: {
      pickDocument: (kinds, maxBytes) =>
        chooseFile(kinds.map(kind => ACCEPTED_TYPES[kind]).join(), maxBytes),
      async pickPhoto() {
        checkPermission('photos');
        return chooseFile(ACCEPTED_TYPES.image);
      },
    },
    camera: { requestAccess: async () => checkPermission('camera'), View: PreviewCameraView },
    images: {
      convertToJpeg,
      createJpegUri: async bytes =>
        URL.createObjectURL(new Blob([copyToArrayBuffer(bytes)], { type: JPEG_TYPE })),
    },
    fileOutput: { print: downloadFile, share: downloadFile },
    async openSystemSettings() {
      localStorage.removeItem('permission.camera');
      localStorage.removeItem('permission.photos');
    },
  };
}

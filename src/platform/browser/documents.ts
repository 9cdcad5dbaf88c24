import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import type { Documents } from '../../shared/ports';
import { downloadFile } from './downloadFile';

/** Prints from a hidden frame, because expo-print would print the app's own page. */
function printPage(html: string): Promise<void> {
  return new Promise((resolve) => {
    const frame = document.createElement('iframe');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    frame.srcdoc = html;
    frame.onload = () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
      resolve();
    };
    document.body.append(frame);
  });
}

export const browserDocuments: Documents = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
  shareFile({ name, mimeType, text }) {
    downloadFile(new Blob([text], { type: mimeType }), name);
    return Promise.resolve();
  },
  async shareText(text) {
    if (!(await setStringAsync(text))) throw new Error('The browser refused clipboard access.');
    return 'copied';
  },
  sharePage: printPage,
};

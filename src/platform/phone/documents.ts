import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Share } from 'react-native';
import type { Documents } from '../../shared/ports';
import { shareNamedFile } from './shareFile';

/** A4 in points. iOS takes margins from this option and Android from the page's CSS. */
const PDF_PAGE = { width: 595, height: 842, margins: { top: 48, right: 42, bottom: 48, left: 42 } };

export const phoneDocuments: Documents = {
  async pickFile() {
    // No type filter: providers report calendars and spreadsheets under many different types.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },
  shareFile: ({ name, mimeType, text }) =>
    shareNamedFile(name, mimeType, (file) => file.write(new TextEncoder().encode(text))),
  async shareText(text) {
    await Share.share({ message: text });
    return 'shared';
  },
  async sharePage(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...PDF_PAGE });
    await shareNamedFile(fileName, 'application/pdf', (file) => new File(uri).move(file));
  },
};

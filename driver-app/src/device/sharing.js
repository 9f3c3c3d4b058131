import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

// A4, in points. iOS ignores the margins in `@page`, and Android applies the system's font size.
const PDF_OPTIONS = {
  width: 595,
  height: 842,
  margins: { top: 40, bottom: 40, left: 0, right: 0 },
  textZoom: 100,
};

// The receiving app can read a file after `shareAsync` resolves, so files stay until sign-out.
const sharedDirectory = new Directory(Paths.cache, 'shared');

function getSharedFile(fileName) {
  sharedDirectory.create({ idempotent: true });
  return new File(sharedDirectory, fileName);
}

/** Each `share` function opens the system share sheet. `fileName` includes its extension. */
export const sharing = {
  shareText: (message) => Share.share({ message }),

  /** `content` is a string, written as UTF-8, or bytes. */
  async shareFile({ fileName, mimeType, content }) {
    const file = getSharedFile(fileName);
    await file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html, ...PDF_OPTIONS });
    const file = getSharedFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },

  /** Shares a PNG of the view, which needs `collapsable={false}` and a background colour. */
  async shareView({ fileName, viewRef }) {
    const base64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
    const file = getSharedFile(fileName);
    await file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png' });
  },

  deleteFiles() {
    if (sharedDirectory.exists) {
      sharedDirectory.delete();
    }
  },
};

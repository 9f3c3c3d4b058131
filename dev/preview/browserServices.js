export function createBrowserStorage(prefix) {
  return {
    getItem: async (key) => localStorage.getItem(`${prefix}.${key}`),
    setItem: async (key, value) => localStorage.setItem(`${prefix}.${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${prefix}.${key}`),
  };
}

export const browserClipboard = {
  getText: () => navigator.clipboard.readText(),
  setText: (text) => navigator.clipboard.writeText(text),
};

async function downloadFile({ fileName, mimeType, content }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
}

export const browserSharing = {
  shareText: async (message) => window.prompt('Share sheet', message),
  shareFile: downloadFile,
  sharePdf: ({ fileName, html }) =>
    downloadFile({ fileName: `${fileName}.html`, mimeType: 'text/html', content: html }),
  shareView: async ({ fileName }) => window.alert(`Share sheet: ${fileName}`),
};

import type { SharedFile } from './share-file';

export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const file = new File([bytes], name, { type: mimeType });
  if (navigator.canShare?.({ files: [file] })) {
    try {
      return await navigator.share({ files: [file] });
    } catch (error) {
      // Anything but the customer closing the sheet (a slow download outlasts the tap) ends in a download.
      if (error instanceof DOMException && error.name === 'AbortError') return;
    }
  }
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(file),
    download: name,
  });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

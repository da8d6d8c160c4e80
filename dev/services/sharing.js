import { getBaseName } from './shared/files'

/** Sharing and saving both download the file. */
export function createSharing(files) {
  async function downloadFile({ path, mimeType }) {
    // The PDF stand-in writes the report's HTML, which a PDF viewer could not open.
    const isReport = mimeType === 'application/pdf'
    const blob = new Blob([await files.readBytes(path)], {
      type: isReport ? 'text/html' : mimeType,
    })
    const link = document.createElement('a')
    link.download = isReport ? getBaseName(path).replace(/\.pdf$/, '.html') : getBaseName(path)
    link.href = URL.createObjectURL(blob)
    link.click()
    URL.revokeObjectURL(link.href)
    return 'completed'
  }

  return { shareFile: downloadFile, saveFile: downloadFile }
}

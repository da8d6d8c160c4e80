import { Platform } from 'react-native'

import { generatePDF } from 'react-native-html-to-pdf'

import { createSerialQueue, raceWithTimeout } from '../utils/async'

// iOS never settles the conversion of a page that fails to load.
const CONVERSION_TIMEOUT_MS = 60_000

/** @returns {import('../ServicesContext').Pdf} */
export function createPdfService(files) {
  // The native module supports one conversion at a time.
  const enqueue = createSerialQueue()

  async function convertHtml({ html, page, outputPath }) {
    const conversion = generatePDF({
      html,
      width: page.widthPt,
      height: page.heightPt,
      padding: page.marginPt,
      bgColor: '#FFFFFF',
    })
    const result = await raceWithTimeout(conversion, CONVERSION_TIMEOUT_MS, null)
    if (!result) throw new Error(`PDF conversion exceeded the ${CONVERSION_TIMEOUT_MS} ms timeout`)

    try {
      // This also detects a failed write, which iOS does not report.
      await files.copyFile(result.filePath, outputPath)
    } finally {
      await files.remove(result.filePath)
    }
  }

  return {
    // Android ignores `padding`.
    needsCssMargin: Platform.OS === 'android',
    createPdf: (request) => enqueue(() => convertHtml(request)),
  }
}

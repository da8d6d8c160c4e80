const ONE_PIXEL_PNG_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg=='

/** The output file holds the request's HTML. */
export function createFakePdf(files) {
  const requests = []
  return {
    needsCssMargin: true,
    requests,

    async createPdf(request) {
      const { html, outputPath } = request
      if (await files.exists(outputPath)) throw new Error(`outputPath "${outputPath}" exists`)
      requests.push(request)
      await files.writeText(outputPath, html)
    },
  }
}

export function createFakeChartCapture() {
  const chartCapture = {
    captureCount: 0,

    async captureView(viewRef) {
      if (!viewRef || viewRef.current === null) throw new Error('viewRef is not mounted')
      chartCapture.captureCount += 1
      return ONE_PIXEL_PNG_URI
    },
  }
  return chartCapture
}

const FRAME_ID = 'print-frame'

async function openPrintDialog(html, { widthPt, heightPt }) {
  document.getElementById(FRAME_ID)?.remove()
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    hidden: true,
    sandbox: 'allow-modals allow-same-origin',
    srcdoc: `${html}<style>@page { size: ${widthPt}pt ${heightPt}pt }</style>`,
  })
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve)
    document.body.append(frame)
  })
  frame.contentWindow.print()
}

/** The print dialog makes the PDF. A page cannot read that file, so `outputPath` gets the HTML. */
export function createPdf(files) {
  return {
    needsCssMargin: true,

    async createPdf({ html, page, outputPath }) {
      await files.writeText(outputPath, html)
      await openPrintDialog(html, page)
    },
  }
}

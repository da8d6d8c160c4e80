import { Platform } from 'react-native'

import { generatePDF } from 'react-native-html-to-pdf'

import { createPdfService } from './pdf'

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }))
jest.useFakeTimers()

const REQUEST = {
  html: '<h1>Flugbuch</h1>',
  page: { widthPt: 595, heightPt: 842, marginPt: 36 },
  outputPath: '/cache/report.pdf',
}

const files = { copyFile: jest.fn(), remove: jest.fn() }
const pdf = createPdfService(files)

beforeEach(() => {
  jest.resetAllMocks()
  generatePDF.mockResolvedValue({ filePath: '/tmp/random.pdf' })
})

it('prints a white page of the requested size', async () => {
  await pdf.createPdf(REQUEST)

  expect(generatePDF).toHaveBeenCalledWith({
    html: REQUEST.html,
    width: 595,
    height: 842,
    padding: 36,
    bgColor: '#FFFFFF',
  })
})

it('moves the result to outputPath', async () => {
  await pdf.createPdf(REQUEST)

  expect(files.copyFile).toHaveBeenCalledWith('/tmp/random.pdf', '/cache/report.pdf')
  expect(files.remove).toHaveBeenCalledWith('/tmp/random.pdf')
})

it('needs a CSS margin on Android only', () => {
  expect(pdf.needsCssMargin).toBe(Platform.select({ android: true, ios: false }))
})

it('rejects if the library reports a file that it did not write', async () => {
  files.copyFile.mockRejectedValue(new Error('No such file'))

  await expect(pdf.createPdf(REQUEST)).rejects.toThrow('No such file')
})

it('starts the next conversion only after a stalled one times out', async () => {
  generatePDF.mockReturnValueOnce(new Promise(() => {}))
  const results = Promise.allSettled([pdf.createPdf(REQUEST), pdf.createPdf(REQUEST)])

  await jest.advanceTimersByTimeAsync(59_000)
  expect(generatePDF).toHaveBeenCalledTimes(1)

  await jest.advanceTimersByTimeAsync(1000)
  expect(await results).toMatchObject([
    { reason: { message: expect.stringContaining('timeout') } },
    { status: 'fulfilled' },
  ])
})

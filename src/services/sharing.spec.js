import Share from 'react-native-share'

import { shareFile } from './sharing'

jest.mock('react-native-share', () => ({ open: jest.fn() }))

const FILE = { path: '/cache/flights.csv', mimeType: 'text/csv' }

it('shares the file by its URL', async () => {
  Share.open.mockResolvedValue({ success: true })

  expect(await shareFile(FILE)).toBe('completed')
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/flights.csv',
    type: 'text/csv',
    failOnCancel: false,
  })
})

it('reports a dismissed share sheet as cancelled', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true })

  expect(await shareFile(FILE)).toBe('cancelled')
})

it('rejects if the share sheet fails', async () => {
  Share.open.mockRejectedValue(new Error('not_available'))

  await expect(shareFile(FILE)).rejects.toThrow('not_available')
})

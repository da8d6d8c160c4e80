import { captureRef } from 'react-native-view-shot'

/** @type {import('../ServicesContext').ChartCapture} */
export const chartCapture = {
  captureView: (viewRef) => captureRef(viewRef, { format: 'png', result: 'data-uri' }),
}

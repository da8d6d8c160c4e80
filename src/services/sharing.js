import Share from 'react-native-share'

import { formatFileUrl } from './fileUrl'

/** @type {import('../ServicesContext').Sharing['shareFile']} */
export async function shareFile({ path, mimeType }) {
  const result = await Share.open({ url: formatFileUrl(path), type: mimeType, failOnCancel: false })
  return result.success ? 'completed' : 'cancelled'
}

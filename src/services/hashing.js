import { createHash } from 'react-native-quick-crypto'

/** @type {import('../ServicesContext').Hashing} */
export const hashing = {
  createSha256() {
    const hash = createHash('sha256')
    return {
      update(data) {
        hash.update(data)
      },
      digestHex: () => hash.digest('hex'),
    }
  },
}

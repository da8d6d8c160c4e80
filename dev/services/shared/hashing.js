import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'

export function createHashing() {
  return {
    createSha256() {
      const hash = sha256.create()
      return {
        update(data) {
          hash.update(typeof data === 'string' ? utf8ToBytes(data) : data)
        },
        digestHex: () => bytesToHex(hash.digest()),
      }
    },
  }
}

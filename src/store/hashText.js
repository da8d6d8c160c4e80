/** The SHA-256 digest of `text` as UTF-8, in hexadecimal. */
export function hashText(hashing, text) {
  const hash = hashing.createSha256()
  hash.update(text)
  return hash.digestHex()
}

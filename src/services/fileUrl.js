const FILE_SCHEME = 'file://'

export function formatFileUrl(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/')
}

export function parseFileUrl(url) {
  return decodeURIComponent(url.replace(FILE_SCHEME, ''))
}

import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'

const TEXT_FONT_URLS = import.meta.glob('../assets/fonts/*.ttf', { eager: true, import: 'default' })

// As on a phone, the family is the file name without its extension.
async function loadFont([path, url]) {
  const [, family] = path.match(/([^/]+)\.ttf$/)
  // A CSS rule instead of a FontFace object, because the chart capture clones the document.
  const textContent = `@font-face { font-family: "${family}"; src: url("${url}") }`
  document.head.append(Object.assign(document.createElement('style'), { textContent }))
  await document.fonts.load(`1em "${family}"`)
}

export function loadFonts() {
  const urlsByPath = { ...TEXT_FONT_URLS, 'MaterialDesignIcons.ttf': iconFontUrl }
  return Promise.all(Object.entries(urlsByPath).map(loadFont))
}

import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'

const TEXT_FONT_URLS = import.meta.glob('../assets/fonts/*.ttf', { eager: true, import: 'default' })

// As on a phone, the family is the file name without its extension.
async function loadFont([path, url]) {
  const [, family] = path.match(/([^/]+)\.ttf$/)
  document.fonts.add(await new FontFace(family, `url("${url}")`).load())
}

export function loadFonts() {
  const urlsByPath = { ...TEXT_FONT_URLS, 'MaterialDesignIcons.ttf': iconFontUrl }
  return Promise.all(Object.entries(urlsByPath).map(loadFont))
}

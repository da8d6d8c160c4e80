import { test as baseTest, expect } from '@playwright/test'

/** A test fails if its page logs an error or sends a request to another host. */
export const test = baseTest.extend({
  async page({ page, baseURL }, runTest) {
    const errorMessages = []
    const externalUrls = []
    page.on('pageerror', (error) => errorMessages.push(error.message))
    page.on(
      'console',
      (message) => message.type() === 'error' && errorMessages.push(message.text()),
    )
    page.context().on('request', (request) => {
      const url = request.url()
      if (url.startsWith('http') && !url.startsWith(baseURL)) externalUrls.push(url)
    })

    await runTest(page)

    expect(errorMessages).toEqual([])
    expect(externalUrls).toEqual([])
  },

  async user({ page }, runTest) {
    const locate = (role, name) => page.getByRole(role, { name, exact: true }).first()
    const press = (name, role = 'button') => locate(role, name).click()

    await runTest({
      press,
      fill: (name, text, role = 'textbox') => locate(role, name).fill(text),

      async pressAndDownload(name) {
        const [download] = await Promise.all([page.waitForEvent('download'), press(name)])
        return download.path()
      },

      async pressAndUpload(name, filePath) {
        const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(name)])
        await chooser.setFiles(filePath)
      },
    })
  },
})

import { readFileSync } from 'node:fs'
import { expect } from '@playwright/test'

import { test } from './fixtures'

async function openExportScreen(page, user) {
  await page.goto('/?sample=demo')
  await user.press('Settings')
  await user.press('Export and backup')
}

async function readHistorySummary(page, user) {
  await user.press('History', 'tab')
  return page.getByLabel(/^\d+ flights, \d+ hours/).textContent()
}

test('a timed flight is in the logbook after a restart', async ({ page, user }) => {
  await page.goto('/')
  await user.press('Add your first aircraft')
  await user.fill('Name', 'Extra 330')
  await user.press('Save aircraft')
  await user.press('Add battery')
  await user.fill('Label', '4S #1')
  await user.fill('Cells', '4')
  await user.fill('Capacity', '2200')
  await user.press('Save battery')

  await user.press('4S #1')
  await user.press('Start timer')
  await expect(page.getByRole('timer').last()).not.toHaveText('0:00:00')
  await user.press('Stop')
  await user.press('Save flight')
  await expect(page.getByRole('alert')).toHaveText('Flight saved')
  await page.reload()

  await expect(
    page.getByRole('button', { name: /^Extra 330, \d+ seconds?, .*4S #1/ }),
  ).toBeVisible()
})

test('a backup restores on a new install', async ({ page, user }) => {
  await page.goto('/?sample=demo')
  const expectedSummary = await readHistorySummary(page, user)
  await openExportScreen(page, user)
  await user.press('Create backup')
  const backupPath = await user.pressAndDownload('Save')

  await page.goto('/')
  await user.press('Restore a backup')
  await user.pressAndUpload('Choose a file', backupPath)
  await user.press(/^Restore/)
  await user.press('Open logbook')

  expect(await readHistorySummary(page, user)).toBe(expectedSummary)
})

test('exported flights import on a new install', async ({ page, user }) => {
  await page.goto('/?sample=demo')
  const expectedSummary = await readHistorySummary(page, user)
  await user.press('Export')
  const csvPath = await user.pressAndDownload('Save')

  await page.goto('/')
  await user.press('Import flights')
  await user.pressAndUpload('Choose files', csvPath)
  await user.press(/^Import \d+ flights/)
  await user.press('Show in History')

  expect(await readHistorySummary(page, user)).toBe(expectedSummary)
})

test('the report holds the captured charts', async ({ page, user }) => {
  await page.goto('/?sample=demo')
  await user.press('Insights')
  await user.press('PDF report')

  const reportPath = await user.pressAndDownload('Save')

  expect(readFileSync(reportPath, 'utf8')).toMatch(/<img[^>]+data:image\/png;base64,[\w+/]{1000}/)
})

test('marking the due task done clears the badge', async ({ page, user }) => {
  await page.goto('/?sample=demo')
  await user.press('Maintenance, 1 task due', 'tab')

  await user.press(/^Mark .*Grease main gear/)
  await user.press('Mark done')

  await expect(page.getByRole('tab', { name: 'Maintenance', exact: true })).toBeVisible()
})

test('the limit sheet continues to the form after a purchase', async ({ page, user }) => {
  await page.goto('/?sample=demo&billing=refunded')
  await user.press('Aircraft', 'tab')
  await user.press('Add aircraft')

  await user.press(/^Unlock Premium/)

  await expect(page.getByRole('heading', { name: 'New aircraft' })).toBeVisible()
})

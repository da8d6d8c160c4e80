import { readdir } from 'node:fs/promises'
import { parseArgs } from 'node:util'
import { chromium } from '@playwright/test'

import { getLaunchOptions } from '../../test/setup/chromium.mjs'
import { servePreview } from '../servePreview.mjs'

import { runScenario } from './runScenario.mjs'

const { values: options } = parseArgs({
  options: {
    // A regular expression over "file/export" of the scenarios, such as "flights/timer".
    only: { type: 'string', default: '' },
    devices: { type: 'string', default: 'small,phone,tablet' },
    themes: { type: 'string', default: 'light,dark' },
    languages: { type: 'string', default: 'en,fr,de' },
    'output-directory': { type: 'string', default: 'screenshots' },
    concurrency: { type: 'string', default: '2' },
  },
})

/** Each export of a file in scenarios/ is an asynchronous function of a driver. */
async function loadScenarios() {
  const scenarios = []
  for (const fileName of await readdir(new URL('scenarios', import.meta.url))) {
    for (const [exportName, run] of Object.entries(await import(`./scenarios/${fileName}`))) {
      scenarios.push({ name: `${fileName.replace('.mjs', '')}/${exportName}`, run })
    }
  }
  return scenarios.filter((scenario) => new RegExp(options.only, 'i').test(scenario.name))
}

function listVariants() {
  return options.devices.split(',').flatMap((device) =>
    options.themes.split(',').flatMap((theme) =>
      options.languages.split(',').map((language) => {
        const outputDirectory = `${options['output-directory']}/${device}-${theme}-${language}`
        return { device, theme, language, outputDirectory }
      }),
    ),
  )
}

const scenarios = await loadScenarios()
const jobs = listVariants().flatMap((variant) =>
  scenarios.map((scenario) => ({ scenario, variant })),
)
const [server, browser] = await Promise.all([servePreview(), chromium.launch(getLaunchOptions())])

async function runPendingJobs() {
  while (jobs.length > 0) {
    const { scenario, variant } = jobs.shift()
    try {
      await runScenario({ browser, baseUrl: server.url, scenario, variant })
    } catch (error) {
      process.exitCode = 1
      console.error(`${scenario.name} failed for ${variant.outputDirectory}: ${error.message}`)
    }
  }
}

await Promise.all(Array.from({ length: Number(options.concurrency) }, runPendingJobs))
await Promise.all([browser.close(), server.close()])
console.log(`Screenshots of ${scenarios.length} scenarios are in ${options['output-directory']}`)

import './browserGlobals'

import { AppRegistry } from 'react-native'

import { name as appName } from '../app.json'
import App from '../src/App'

import { loadFonts } from './loadFonts'
import { createSampleLogbook, writeLogbook } from './sample'
import { createBrowserServices } from './services'

const SAMPLE_KEY = 'preview.sample'

async function seedSample({ database, preferences }, sample) {
  if ((await preferences.getItem(SAMPLE_KEY)) === sample) return
  await writeLogbook(database, createSampleLogbook(sample))
  await preferences.setItem(SAMPLE_KEY, sample)
}

const parameters = Object.fromEntries(new URLSearchParams(location.search))
const [services] = await Promise.all([createBrowserServices(parameters), loadFonts()])
if (parameters.sample) await seedSample(services, parameters.sample)

AppRegistry.registerComponent(appName, () => App)
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
  initialProps: { services },
})

// Checks everything about the phone builds that needs neither Xcode nor the Android SDK.

import { execFileSync } from 'node:child_process'
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..')
const PACKAGES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules')
const PLATFORMS = ['android', 'ios']

const FORBIDDEN_SOURCE_PATTERN = /^(dev|test)\/|node_modules\/react-native-web\//
// Its presence proves that the source paths have the form that the pattern expects.
const REQUIRED_SOURCE_PATH = 'src/App.jsx'

const BILLING_SPEC_FILE_NAMES = ['NativeStoreBillingSpec.java', 'StoreBillingSpec-generated.mm']

const HERMESC_PATH_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}

// As in the Gradle and Xcode release builds, debug information goes into a source map.
const HERMESC_RELEASE_FLAGS = ['-O', '-w', '-emit-binary', '-output-source-map']
// A performance target. It is reported, but does not fail the check.
const BYTECODE_TARGET_MB = 6

function runCommand(executablePath, args) {
  const options = { cwd: PROJECT_DIRECTORY, encoding: 'utf8', maxBuffer: Infinity, stdio: 'pipe' }
  return execFileSync(executablePath, args, options)
}

function runReactNative(args) {
  return runCommand(process.execPath, [
    path.join(PACKAGES_DIRECTORY, 'react-native/cli.js'),
    ...args,
  ])
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'))
}

function assertEmpty(items, message) {
  if (items.length > 0) throw new Error([`${message}:`, ...items].join('\n  '))
}

function hasNativeCode(packageName) {
  const fileNames = readdirSync(path.join(PACKAGES_DIRECTORY, packageName))
  return fileNames.some((fileName) => fileName === 'android' || fileName.endsWith('.podspec'))
}

function checkAutolinking() {
  const linkedPackages = JSON.parse(runReactNative(['config'])).dependencies
  const { dependencies } = readJson(path.join(PROJECT_DIRECTORY, 'package.json'))
  const packageNames = Object.keys(dependencies).filter(
    (packageName) => packageName !== 'react-native' && hasNativeCode(packageName),
  )

  for (const platform of PLATFORMS) {
    assertEmpty(
      packageNames.filter((packageName) => !linkedPackages[packageName]?.platforms[platform]),
      `Native packages are not autolinked on ${platform}`,
    )
  }
  console.log(`autolinking: ${packageNames.length} native packages on both platforms`)
}

function checkCodegen(outputDirectory) {
  runReactNative(['codegen', '--platform=all', `--outputPath=${outputDirectory}`])

  const filePaths = readdirSync(outputDirectory, { recursive: true })
  const fileNames = filePaths.map((filePath) => path.basename(filePath))
  assertEmpty(
    BILLING_SPEC_FILE_NAMES.filter((fileName) => !fileNames.includes(fileName)),
    'Codegen did not generate these files',
  )
  console.log('codegen: generated the native interfaces for both platforms')
}

function checkBundleSources(platform, sourceMapPath) {
  const sourcePaths = readJson(sourceMapPath).sources.map((sourcePath) =>
    path.relative(PROJECT_DIRECTORY, sourcePath).replaceAll(path.sep, '/'),
  )
  if (!sourcePaths.includes(REQUIRED_SOURCE_PATH)) {
    throw new Error(`The ${platform} source map does not list ${REQUIRED_SOURCE_PATH}`)
  }
  assertEmpty(
    sourcePaths.filter((sourcePath) => FORBIDDEN_SOURCE_PATTERN.test(sourcePath)),
    `The ${platform} release bundle holds development code`,
  )
}

function checkBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`)
  const sourceMapPath = `${bundlePath}.map`
  const bytecodePath = `${bundlePath}.hbc`

  // Like Gradle and Xcode, this leaves minification to hermesc.
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ])
  checkBundleSources(platform, sourceMapPath)

  const hermescPath = path.join(
    PACKAGES_DIRECTORY,
    'hermes-compiler/hermesc',
    HERMESC_PATH_BY_HOST[process.platform],
  )
  runCommand(hermescPath, [...HERMESC_RELEASE_FLAGS, '-out', bytecodePath, bundlePath])
  const megabyteCount = statSync(bytecodePath).size / 1e6
  const verdict = megabyteCount < BYTECODE_TARGET_MB ? 'PASS' : 'FAIL'
  console.log(
    `${platform}: ${megabyteCount.toFixed(2)} MB of Hermes bytecode; size target of ${BYTECODE_TARGET_MB} MB: ${verdict}`,
  )
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'wingtally-native-'))
try {
  checkAutolinking()
  checkCodegen(outputDirectory)
  for (const platform of PLATFORMS) checkBundle(platform, outputDirectory)
} catch (error) {
  // Codegen reports its errors on stdout, which the message of a failed command omits.
  if (error.stdout) console.error(error.stdout)
  console.error(error.message)
  process.exitCode = 1
} finally {
  rmSync(outputDirectory, { recursive: true, force: true })
}

export async function captureSettings({ t, openApp, press, capture }) {
  await openApp('billing=unavailable')
  await press(t('settings:title'))
  await capture('settings')
  await press(t('premium:status.free.title'))
  await press(t('premium:unlock'))
  await capture('premium-unavailable')
  await press(t('back'))
  await press(t('settings:language'))
  await capture('settings-language')
}

export async function capturePurchase({ t, openApp, press, capture }) {
  await openApp()
  await press(t('settings:title'))
  await press(t('premium:status.free.title'))
  await capture('premium')
  await press(new RegExp(`^${t('premium:unlock')}`))
  await capture('premium-unlocked')
}

export async function captureLimitSheet({ t, openApp, openTab, press, capture }) {
  await openApp('sample=demo&billing=refunded')
  await openTab('Aircraft')
  await press(t('aircraft:add'))
  await capture('premium-limit-sheet')
}

export async function captureSlowStore({ t, openApp, press, capture }) {
  await openApp('billing=slow')
  await press(t('settings:title'))
  await press(t('premium:buy'))
  await capture('settings-buying')
  await press(t('premium:status.free.title'))
  await press(new RegExp(`^${t('premium:unlock')}`))
  await capture('premium-buying')
}

export async function capturePendingPurchase({ t, openApp, press, capture }) {
  await openApp('billing=pending')
  await press(t('settings:title'))
  await press(t('premium:restore'))
  await capture('settings-nothing-to-restore')
  await press(t('premium:buy'))
  await capture('settings-pending')
  await press(t('premium:status.free.title'))
  await capture('premium-pending')
}

export async function captureRefund({ t, openApp, press, capture }) {
  await openApp('sample=demo')
  await press(t('settings:title'))
  await capture('settings-unlocked')
  await openApp('sample=demo&billing=refunded')
  await capture('premium-refunded')
}

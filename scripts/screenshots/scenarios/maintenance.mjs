export async function captureList({
  t,
  openApp,
  openTab,
  locate,
  press,
  longPress,
  fill,
  capture,
}) {
  await openApp('sample=demo')
  await openTab('Maintenance')
  await locate('heading', t('maintenance:groups.due')).waitFor()
  await capture('maintenance')
  await longPress(/^Grease main gear, /)
  await press(/^Check control linkages, /)
  await capture('maintenance-selection')
  await press(t('delete'))
  await capture('maintenance-delete')
  await press(t('ui:cancel'))
  await press(t('maintenance:postpone.action'))
  await capture('maintenance-postpone')
  await press(t('save'))
  await press(t('search'))
  await fill(t('maintenance:search'), 'retracts', 'searchbox')
  await capture('maintenance-no-results')
}

export async function captureTask({ t, openApp, openTab, locate, press, fill, capture }) {
  await openApp('sample=demo&notifications=denied')
  await openTab('Maintenance')
  await locate('heading', t('maintenance:groups.due')).waitFor()
  await capture('maintenance-permission-denied')
  await press(/^Grease main gear, /)
  await capture('task-detail')
  await press(t('edit'))
  await capture('task-form')
  await press(t('close'))
  await press(t('maintenance:complete.action'))
  await capture('mark-done')
  await fill(t('maintenance:repair.optionalCost'), '1.234')
  await press(t('maintenance:complete.action'))
  await capture('mark-done-error')
}

export async function captureRepair({ t, openApp, openTab, press, scrollTo, capture }) {
  await openApp('sample=demo')
  await openTab('Aircraft')
  await press(/^Extra 330, /)
  await scrollTo(t('maintenance:aircraft.showAll'))
  await capture('aircraft-maintenance')
  await press(t('maintenance:aircraft.showAll'))
  await capture('maintenance-filtered')
  await press(/^New propeller, Extra 330/)
  await capture('repair-detail')
  await press(t('edit'))
  await capture('repair-form')
}

export async function captureArchived({ t, openApp, openTab, press, scrollTo, capture }) {
  await openApp('sample=demo')
  await openTab('Aircraft')
  await press(/^Logo 550, /)
  await press(t('ui:moreOptions'))
  await press(t('fleet:archive'))
  await scrollTo(t('maintenance:aircraft.showAll'))
  await press(t('maintenance:aircraft.showAll'))
  await capture('maintenance-archived')
  await press(/^Grease main gear, Logo 550/)
  await capture('task-detail-archived')
}

export async function captureRefund({ t, openApp, openTab, press, capture }) {
  await openApp('sample=demo&billing=refunded')
  await openTab('Maintenance')
  await press(t('maintenance:complete.actionForTask', { title: 'Grease main gear' }))
  await capture('mark-done-locked')
}

export async function captureFirstTask({ t, openApp, openTab, locate, press, fill, capture }) {
  const waitUntilToastCloses = () => locate('alert').waitFor({ state: 'hidden' })
  await openApp()
  await openTab('Maintenance')
  await capture('maintenance-no-aircraft')
  await press(t('aircraft:add'))
  await fill(t('aircraft:form.name'), 'ASW 28')
  await press(t('aircraft:form.save'))
  await locate('button', t('maintenance:task.add')).waitFor()
  await waitUntilToastCloses()
  await capture('maintenance-empty')
  await press(t('maintenance:task.add'))
  await press(t('maintenance:task.save'))
  await capture('task-form-errors')
  await fill(t('maintenance:task.title'), 'Check the tow release')
  await press(t('maintenance:task.triggers.flights'), 'radio')
  await fill(t('maintenance:task.dueIn'), '25')
  await capture('task-form-locked')
  await press(t('maintenance:task.repeat'), 'switch')
  await capture('task-form-premium')
  await press(t('premium:notNow'))
  await press(t('maintenance:task.save'))
  await press(t('maintenance:add'))
  await waitUntilToastCloses()
  await capture('maintenance-add')
}

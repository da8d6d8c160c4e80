import { screen } from '@testing-library/react-native'

import { buildTask, TODAY } from '../builders'
import { getButton, getTab } from '../queries'
import { renderApp } from '../renderApp'

describe('Recurring task', () => {
  it('saves a repair and is due again in 30 days when it is marked done', async () => {
    const task = buildTask({ dueDate: TODAY, recurEveryDays: 30 })
    const { user, repository } = await renderApp({ tasks: [task], isPremium: true })

    await user.press(getTab('Maintenance, 1 task due'))
    await user.press(getButton('Mark done: Check control linkages'))
    await user.type(screen.getByLabelText('Cost (optional)'), '4,50')
    await user.type(screen.getByLabelText('Notes'), 'New clevis')
    await user.press(getButton('Mark done'))

    expect(await repository.repairs.listAll()).toMatchObject([
      { taskId: task.id, date: TODAY, notes: 'New clevis', costCents: 450 },
    ])
    expect(getButton('Check control linkages, Extra 330, 12 Jun, €4.50')).toBeOnTheScreen()
    expect(getButton('Check control linkages, Extra 330, in 30 days')).toBeOnTheScreen()
    expect(getTab('Maintenance')).toBeOnTheScreen()
  })
})

import { format } from 'node:util'

// A test that expects output opts out with `jest.spyOn(console, 'error').mockImplementation()`.
const unexpectedCalls = []

beforeEach(() => {
  for (const method of ['error', 'warn']) {
    console[method] = (...args) => {
      unexpectedCalls.push(new Error(`Unexpected console.${method}: ${format(...args)}`))
    }
  }
})

// Throwing from the console method itself would let an error boundary or a catch block hide it.
afterEach(() => {
  const [firstCall] = unexpectedCalls.splice(0)
  if (firstCall) throw firstCall
})

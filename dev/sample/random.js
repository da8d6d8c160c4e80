import sumBy from 'lodash/sumBy'

// The Park-Miller "minimal standard" generator.
const MODULUS = 2 ** 31 - 1
const MULTIPLIER = 48_271

/** A deterministic source of random values. `seed` is a positive integer. */
export function createRandom(seed) {
  let state = seed

  function getFraction() {
    state = (state * MULTIPLIER) % MODULUS
    return state / MODULUS
  }

  /** Both bounds are inclusive. */
  function getInteger(min, max) {
    return min + Math.floor(getFraction() * (max - min + 1))
  }

  return {
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)],

    pickByWeight(items) {
      let remainingWeight = getFraction() * sumBy(items, 'weight')
      return items.find(({ weight }) => (remainingWeight -= weight) < 0)
    },

    createId: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => getInteger(0, 15).toString(16)),
  }
}

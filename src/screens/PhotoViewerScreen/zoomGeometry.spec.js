import { clampTranslation, getContainedSize, getZoomedTranslation } from './zoomGeometry'

describe('getContainedSize', () => {
  it.each([
    [
      { width: 2000, height: 1000 },
      { width: 400, height: 200 },
    ],
    [
      { width: 500, height: 2000 },
      { width: 200, height: 800 },
    ],
  ])('fits %j into a frame of 400 by 800', (photo, expectedSize) => {
    expect(getContainedSize(photo, { width: 400, height: 800 })).toEqual(expectedSize)
  })
})

describe('clampTranslation', () => {
  it('centres a photo that is shorter than the frame', () => {
    expect(clampTranslation(120, 500, 800)).toBe(0)
  })

  it.each([
    [120, 120],
    [900, 300],
    [-900, -300],
  ])('limits %i to %i for a photo that overflows by 600', (translation, expected) => {
    expect(clampTranslation(translation, 1000, 400)).toBe(expected)
  })
})

describe('getZoomedTranslation', () => {
  it('does not move a centred photo that is zoomed at the centre', () => {
    expect(getZoomedTranslation(0, 3, 200, 400)).toBe(0)
  })

  it('offsets the movement of a focal point 100 from the centre', () => {
    expect(getZoomedTranslation(0, 3, 300, 400)).toBe(-200)
  })
})

import { parseBatteryLabel } from './importNames'

describe('parseBatteryLabel', () => {
  it.each([
    ['4S 2200 #3', { cells: 4, capacityMah: 2200 }],
    ['6s5000', { cells: 6, capacityMah: 5000 }],
    ['Tattu 850 mAh', { capacityMah: 850 }],
    ['3S #12', { cells: 3 }],
    ['2 spare 2024', {}],
  ])('reads %s as %j', (label, expected) => {
    expect(parseBatteryLabel(label)).toEqual(expected)
  })
})

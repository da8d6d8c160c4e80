export { default } from './AircraftFormScreen'

export { default } from './AircraftListScreen'

export { default } from './AircraftDetailScreen'

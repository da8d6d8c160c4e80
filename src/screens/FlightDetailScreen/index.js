export { default } from './FlightDetailScreen'

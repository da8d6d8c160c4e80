export { default } from './FlightFormScreen'

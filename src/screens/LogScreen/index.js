export { default } from './LogScreen'

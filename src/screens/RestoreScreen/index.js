export { default } from './RestoreScreen'

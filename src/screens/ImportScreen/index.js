export { default } from './ImportScreen'

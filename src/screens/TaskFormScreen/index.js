export { default } from './TaskFormScreen'

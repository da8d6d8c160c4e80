export { default } from './HistoryScreen'

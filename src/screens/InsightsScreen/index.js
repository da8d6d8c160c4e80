export { default } from './InsightsScreen'

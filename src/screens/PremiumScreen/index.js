export { default } from './PremiumScreen'

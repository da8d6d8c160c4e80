export { default } from './SettingsScreen'

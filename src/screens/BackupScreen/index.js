export { default } from './BackupScreen'

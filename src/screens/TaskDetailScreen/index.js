export { default } from './TaskDetailScreen'

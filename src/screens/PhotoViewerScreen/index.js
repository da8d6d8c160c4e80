export { default } from './PhotoViewerScreen'

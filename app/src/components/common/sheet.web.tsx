export { Dialog as Sheet } from './dialog'

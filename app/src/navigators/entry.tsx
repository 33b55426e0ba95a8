// The staff console is only in this file's web twin.
export { SaverApp as Entry } from './saver-app'
